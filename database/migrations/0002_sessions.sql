-- The realm is "team", or the id of the company whose portal the code opens.
CREATE TABLE sign_in_codes (
  realm text NOT NULL,
  email text NOT NULL,
  name text,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (realm, email)
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL,
  realm text NOT NULL,
  subject uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);
CREATE INDEX ON refresh_tokens (subject);
CREATE INDEX ON refresh_tokens (expires_at);

CREATE TABLE idempotency_keys (
  subject uuid NOT NULL,
  key text NOT NULL,
  call text NOT NULL,
  reply json NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (subject, key)
);
CREATE INDEX ON idempotency_keys (expires_at);

CREATE UNLOGGED TABLE rate_windows (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
