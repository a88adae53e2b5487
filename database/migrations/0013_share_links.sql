CREATE TABLE share_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  branded boolean NOT NULL,
  UNIQUE (company_id, job_id, branded),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
