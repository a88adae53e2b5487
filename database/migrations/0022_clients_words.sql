-- The team writes in a job's access notes and an edit's notes too, so a client is shown neither.
-- What the client wrote is kept beside them.
CREATE TABLE client_access_notes (
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  client_id uuid NOT NULL,
  notes text,
  PRIMARY KEY (company_id, job_id, client_id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON client_access_notes (company_id, client_id);

INSERT INTO client_access_notes
SELECT company_id, id, client_id, access_notes FROM jobs
WHERE source IN ('portal', 'assistant') AND updated_at = created_at AND access_notes IS NOT NULL;

ALTER TABLE edit_tasks ADD COLUMN revision_notes text;
