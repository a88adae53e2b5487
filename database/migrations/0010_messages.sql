-- A thread gets its row with its first message.
CREATE TABLE threads (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id text NOT NULL,
  job_id uuid,
  last_number integer NOT NULL,
  last_sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  CHECK (id = coalesce(job_id::text, 'general'))
);
CREATE INDEX ON threads (company_id, last_sent_at, id);
CREATE INDEX ON threads (company_id, job_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  thread_id text NOT NULL,
  -- 1, 2, 3… in its thread, so that a reader can tell whether it has missed one.
  number integer NOT NULL,
  member_id uuid NOT NULL,
  body text NOT NULL,
  draft_id uuid,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, thread_id, number),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);

-- Written for the whole team with each message, so that nobody joins to years of unread history.
CREATE TABLE thread_readers (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  thread_id text NOT NULL,
  member_id uuid NOT NULL,
  last_number integer NOT NULL,
  unread integer NOT NULL CHECK (unread >= 0),
  PRIMARY KEY (company_id, thread_id, member_id),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON thread_readers (company_id, member_id) WHERE unread > 0;
