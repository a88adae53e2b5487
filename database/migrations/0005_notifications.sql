CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The address in the team app that it opens, such as /jobs/<id>.
  path text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON notifications (company_id, member_id, created_at, position);
CREATE INDEX ON notifications (company_id, member_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (created_at);
