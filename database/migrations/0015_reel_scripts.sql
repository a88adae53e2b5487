CREATE TABLE reel_scripts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  answers jsonb NOT NULL,
  hook text NOT NULL,
  shots jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
COMMENT ON COLUMN reel_scripts.answers IS '@type ReelAnswers';
COMMENT ON COLUMN reel_scripts.shots IS '@type ReelShot[]';
CREATE INDEX ON reel_scripts (company_id, job_id, position);
