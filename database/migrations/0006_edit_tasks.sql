-- Overdue follows from the clock, so it is not stored.
CREATE TYPE task_state AS ENUM ('assigned', 'committed', 'declined', 'done');

CREATE TABLE edit_tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  editor_id uuid,
  deadline timestamptz(3) NOT NULL,
  notes text NOT NULL DEFAULT '',
  state task_state NOT NULL DEFAULT 'assigned',
  committed_at timestamptz(3),
  decline_reason text,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, editor_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON edit_tasks (company_id, job_id);
