-- Business time is handed in by the server, so no column defaults to now().
-- Amounts are integers in the currency's minor unit.

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL
);

CREATE TYPE plan AS ENUM ('trial', 'active', 'expired');

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  logo_key uuid,
  brand_voice text NOT NULL DEFAULT '',
  brand_color text NOT NULL DEFAULT '#1976D2',
  contact_email text,
  contact_phone text,
  time_zone text NOT NULL,
  currency text NOT NULL,
  tax_percent numeric(6, 3) NOT NULL DEFAULT 0,
  portal_slug text NOT NULL UNIQUE,
  plan plan NOT NULL DEFAULT 'trial',
  trial_ends_at timestamptz(3) NOT NULL,
  revenue_goal_year integer,
  revenue_goal_amount bigint,
  hide_prices boolean NOT NULL DEFAULT false,
  hold_downloads boolean NOT NULL DEFAULT false,
  payment_url text,
  payment_instructions text,
  booking_notice_hours integer NOT NULL DEFAULT 0,
  change_cutoff_hours integer NOT NULL DEFAULT 24,
  default_drive_min integer NOT NULL DEFAULT 20,
  setup_done text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL
);

-- Every slug a company has had, so that old addresses keep working.
CREATE TABLE portal_slugs (
  slug text PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON portal_slugs (company_id);

CREATE TYPE role AS ENUM ('owner', 'photographer', 'editor');

-- A removed member keeps the row, for history, and loses the account.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  auth_subject uuid UNIQUE REFERENCES accounts ON DELETE SET NULL,
  name text NOT NULL,
  role role NOT NULL,
  home_lat double precision,
  home_lng double precision,
  push_enabled boolean NOT NULL DEFAULT true,
  UNIQUE (company_id, id),
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  role role NOT NULL,
  email text,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON invites (company_id, expires_at);

CREATE TABLE clients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  email text NOT NULL,
  phone text,
  brokerage text,
  imported_from text,
  UNIQUE (company_id, id),
  UNIQUE (company_id, email)
);
CREATE INDEX ON clients (company_id, lower(name), id);

CREATE TABLE services (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  description text,
  price bigint NOT NULL CHECK (price >= 0),
  duration_min integer NOT NULL CHECK (duration_min >= 0),
  tiers jsonb NOT NULL,
  add_on boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  UNIQUE (company_id, id)
);
COMMENT ON COLUMN services.tiers IS '@type Tier[]';
