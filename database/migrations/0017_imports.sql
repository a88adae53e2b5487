-- A spreadsheet's rows, kept from its preview until shortly after its import.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  file_name text NOT NULL,
  -- These are only ever read whole, which json does faster than jsonb.
  sheet json NOT NULL,
  rejected json NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
ALTER TABLE imports ALTER sheet SET STORAGE EXTERNAL;
COMMENT ON COLUMN imports.sheet IS '@type SheetTable';
COMMENT ON COLUMN imports.rejected IS '@type RejectedRow[]';
CREATE INDEX ON imports (company_id);
CREATE INDEX ON imports (expires_at);

-- A digest of the order as it was imported, by which it is still known after it has been edited.
ALTER TABLE jobs ADD COLUMN import_key uuid;
