-- What a member does not shoot, so that a new service is open to everyone.
CREATE TABLE skipped_services (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  member_id uuid NOT NULL,
  service_id uuid NOT NULL,
  PRIMARY KEY (company_id, member_id, service_id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id),
  FOREIGN KEY (company_id, service_id) REFERENCES services (company_id, id)
);

CREATE TYPE conversation_state AS ENUM ('open', 'quoted', 'confirmed', 'abandoned');

CREATE TABLE booking_conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  -- Null until the visitor has proved an address.
  client_email text,
  turns jsonb NOT NULL,
  draft jsonb NOT NULL,
  proposed_job_id uuid,
  state conversation_state NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, proposed_job_id),
  FOREIGN KEY (company_id, proposed_job_id) REFERENCES jobs (company_id, id)
);
COMMENT ON COLUMN booking_conversations.turns IS '@type ChatTurn[]';
COMMENT ON COLUMN booking_conversations.draft IS '@type ChatMemory';
CREATE INDEX ON booking_conversations (state, updated_at);

-- A calendar keeps, of a job's entries, the one with the highest number.
ALTER TABLE jobs ADD COLUMN entries_mailed integer NOT NULL DEFAULT 0;
