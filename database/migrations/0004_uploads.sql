-- A file is the ordered list of the chunks it arrived in. Its id is the API's fileKey.
CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  member_id uuid NOT NULL,
  name text NOT NULL,
  content_type text NOT NULL,
  bytes bigint NOT NULL,
  received bigint NOT NULL DEFAULT 0 CHECK (received <= bytes),
  chunk_names text[] NOT NULL DEFAULT '{}',
  chunk_bytes integer[] NOT NULL DEFAULT '{}',
  claimed boolean NOT NULL DEFAULT false,
  touched_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON uploads (touched_at) WHERE NOT claimed;

ALTER TABLE companies ADD FOREIGN KEY (id, logo_key) REFERENCES uploads (company_id, id);
