CREATE TYPE media_kind AS ENUM ('photo', 'video', 'document');
CREATE TYPE media_status AS ENUM ('processing', 'ready', 'failed');

CREATE TABLE media_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  edit_task_id uuid,
  file_key uuid NOT NULL UNIQUE,
  name text NOT NULL,
  kind media_kind NOT NULL,
  status media_status NOT NULL DEFAULT 'processing',
  bytes bigint NOT NULL,
  width integer,
  height integer,
  position integer NOT NULL,
  published boolean NOT NULL DEFAULT false CHECK (NOT published OR status = 'ready'),
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, file_key) REFERENCES uploads (company_id, id),
  FOREIGN KEY (company_id, edit_task_id) REFERENCES edit_tasks (company_id, id)
    ON DELETE SET NULL (edit_task_id)
);
CREATE INDEX ON media_files (company_id, job_id, position);
