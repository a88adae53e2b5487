-- A member without a row takes bookings, on every day of the week.
CREATE TABLE working_hours (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  member_id uuid NOT NULL,
  takes_bookings boolean NOT NULL DEFAULT true,
  weekly_hours jsonb,
  PRIMARY KEY (company_id, member_id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
COMMENT ON COLUMN working_hours.weekly_hours IS '@type WeeklyHours | null';

CREATE TABLE time_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  member_id uuid NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL,
  note text,
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id),
  CHECK (last_day >= first_day)
);
CREATE INDEX ON time_off (company_id, last_day);

-- A feed's address is its id with the server's signature, so this table alone opens no feed.
CREATE TABLE calendar_feeds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  member_id uuid NOT NULL,
  UNIQUE (company_id, member_id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
