-- Overdue follows from the clock, so it is not stored.
CREATE TYPE task_state AS ENUM ('unassigned', 'assigned', 'committed', 'declined', 'done');

CREATE TABLE edit_tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  editor_id uuid,
  deadline timestamptz(3) NOT NULL,
  notes text NOT NULL DEFAULT '',
  state task_state NOT NULL DEFAULT 'assigned',
  -- The time that the editor promised, not the time of the promise.
  committed_at timestamptz(3) CHECK (committed_at <= deadline),
  completed_at timestamptz(3),
  declined_by_id uuid,
  decline_reason text,
  -- The photo that a client wants changed. Its name outlasts the file.
  revision_file_id uuid,
  revision_file_name text,
  -- Whether the owners have heard that this deadline was missed.
  miss_reported boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, editor_id) REFERENCES members (company_id, id),
  FOREIGN KEY (company_id, declined_by_id) REFERENCES members (company_id, id),
  CHECK ((editor_id IS NULL) = (state IN ('unassigned', 'declined')))
);
CREATE INDEX ON edit_tasks (company_id, job_id);
CREATE INDEX ON edit_tasks (company_id, editor_id, deadline, id);
CREATE INDEX ON edit_tasks (company_id, editor_id, deadline) WHERE state <> 'done';
CREATE INDEX ON edit_tasks (company_id, completed_at, id) WHERE state = 'done';
CREATE INDEX ON edit_tasks (deadline) WHERE state <> 'done' AND NOT miss_reported;
