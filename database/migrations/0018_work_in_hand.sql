-- Running workers keep these rows fresh, so that a dead one's work can be told apart and freed.
CREATE UNLOGGED TABLE work_in_hand (
  work_id bigint PRIMARY KEY,
  seen_at timestamptz(3) NOT NULL
);
