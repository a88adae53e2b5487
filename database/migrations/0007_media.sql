CREATE TYPE media_kind AS ENUM ('photo', 'video', 'document');
CREATE TYPE media_status AS ENUM ('processing', 'ready', 'failed');

-- Finals: what the client gets.
CREATE TABLE media_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  edit_task_id uuid,
  file_key uuid NOT NULL UNIQUE,
  name text NOT NULL,
  kind media_kind NOT NULL,
  -- Read from the file's bytes.
  content_type text NOT NULL DEFAULT 'application/octet-stream',
  status media_status NOT NULL DEFAULT 'processing',
  failure text,
  bytes bigint NOT NULL,
  -- The length of each sized copy, so that an archive's is known beforehand.
  sized_bytes jsonb,
  width integer,
  height integer,
  seconds integer,
  position integer NOT NULL,
  published boolean NOT NULL DEFAULT false CHECK (NOT published OR status = 'ready'),
  -- Tries at sizing that began and never ended.
  open_tries integer NOT NULL DEFAULT 0,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, file_key) REFERENCES uploads (company_id, id),
  FOREIGN KEY (company_id, edit_task_id) REFERENCES edit_tasks (company_id, id)
    ON DELETE SET NULL (edit_task_id)
);
COMMENT ON COLUMN media_files.sized_bytes IS '@type SizedBytes | null';
CREATE INDEX ON media_files (company_id, job_id, position);
CREATE INDEX ON media_files (company_id, edit_task_id);

CREATE TABLE job_galleries (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  cover_id uuid,
  tour_links jsonb NOT NULL DEFAULT '[]',
  mailed_at timestamptz(3),
  PRIMARY KEY (company_id, job_id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, cover_id) REFERENCES media_files (company_id, id)
    ON DELETE SET NULL (cover_id)
);
COMMENT ON COLUMN job_galleries.tour_links IS '@type TourLink[]';
CREATE INDEX ON job_galleries (company_id, cover_id);

CREATE TABLE source_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  file_key uuid NOT NULL UNIQUE,
  name text NOT NULL,
  bytes bigint NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, file_key) REFERENCES uploads (company_id, id)
);
CREATE INDEX ON source_files (company_id, job_id, position);
