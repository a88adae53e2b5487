-- The days on which a member's briefing was sent, or skipped for having nothing in it.
CREATE TABLE briefings (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  member_id uuid NOT NULL,
  day date NOT NULL,
  PRIMARY KEY (company_id, member_id, day),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON briefings (day);
CREATE INDEX ON companies (time_zone);
