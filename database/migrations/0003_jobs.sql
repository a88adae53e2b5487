CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE stage AS ENUM ('pending', 'shot', 'edited', 'invoiced', 'delivered', 'cancelled');
CREATE TYPE job_source AS ENUM ('team', 'portal', 'assistant', 'import');

CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  client_id uuid NOT NULL,
  address text NOT NULL,
  access_notes text,
  lat double precision,
  lng double precision,
  sqft integer,
  -- The services' names and prices on the day of booking.
  lines jsonb NOT NULL,
  quote_total bigint NOT NULL,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  photographer_id uuid,
  stage stage NOT NULL DEFAULT 'pending',
  source job_source NOT NULL,
  -- An imported past order, which stays off the pipeline.
  historical boolean NOT NULL DEFAULT false,
  -- Null follows the company's setting.
  hold_downloads boolean,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id),
  FOREIGN KEY (company_id, photographer_id) REFERENCES members (company_id, id),
  CHECK (end_at > start_at),
  CHECK ((lat IS NULL) = (lng IS NULL) AND (lat, lng) IS DISTINCT FROM (0, 0)),
  CONSTRAINT jobs_never_overlap
    EXCLUDE USING gist (photographer_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (photographer_id IS NOT NULL AND stage <> 'cancelled')
);
COMMENT ON COLUMN jobs.lines IS '@type JobLine[]';
CREATE INDEX ON jobs (company_id, stage, historical, start_at, id);
CREATE INDEX ON jobs (company_id, start_at, id);
CREATE INDEX ON jobs (company_id, client_id, start_at);
-- For the pipeline's search. Leaving history out keeps imports quick.
CREATE INDEX ON jobs USING gin (company_id, address gin_trgm_ops) WHERE NOT historical;

CREATE TABLE stage_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  from_stage stage NOT NULL,
  to_stage stage NOT NULL,
  -- Null when the client did it, in the portal.
  by_member_id uuid,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, by_member_id) REFERENCES members (company_id, id)
);
CREATE INDEX ON stage_events (company_id, job_id, position);
