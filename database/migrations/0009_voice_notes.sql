CREATE TABLE voice_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  member_id uuid NOT NULL,
  file_key uuid NOT NULL UNIQUE,
  bytes integer NOT NULL,
  -- Read from the file itself.
  content_type text NOT NULL,
  seconds integer NOT NULL CHECK (seconds > 0),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id),
  FOREIGN KEY (company_id, file_key) REFERENCES uploads (company_id, id)
);
CREATE INDEX ON voice_notes (company_id, job_id, created_at, position);
