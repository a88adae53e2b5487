-- "Overdue" is not stored: it follows from the due date and the clock.
CREATE TYPE invoice_state AS ENUM ('draft', 'sent', 'paid', 'void');

-- A draft follows its job and the company's tax. Sending freezes what it then shows in this row.
CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  client_id uuid NOT NULL,
  state invoice_state NOT NULL DEFAULT 'draft',
  serial integer,
  number text,
  billed_to jsonb,
  lines jsonb NOT NULL,
  tax_percent numeric(6, 3) NOT NULL,
  subtotal bigint NOT NULL CHECK (subtotal >= 0),
  tax bigint NOT NULL,
  total bigint NOT NULL CHECK (total = subtotal + tax),
  due_at date NOT NULL,
  -- Otherwise the usual term counts from the day of sending.
  due_at_chosen boolean NOT NULL,
  sent_at timestamptz(3),
  -- When the mail server last accepted the invoice itself.
  mailed_at timestamptz(3),
  -- The address that the mail server refused, until a mail gets through.
  refused_email text,
  reminders_sent integer NOT NULL DEFAULT 0,
  last_reminder_at timestamptz(3),
  next_reminder_on date,
  payment_reported_at timestamptz(3),
  paid_at timestamptz(3) CHECK ((paid_at IS NOT NULL) = (state = 'paid')),
  payment_ref text,
  UNIQUE (company_id, id),
  UNIQUE (company_id, serial),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);
COMMENT ON COLUMN invoices.lines IS '@type InvoiceLine[]';
COMMENT ON COLUMN invoices.billed_to IS '@type BilledTo | null';
CREATE UNIQUE INDEX invoices_one_per_job ON invoices (company_id, job_id) WHERE state <> 'void';
CREATE INDEX ON invoices (company_id, job_id);
CREATE INDEX ON invoices (company_id, position);
CREATE INDEX ON invoices (company_id, state, position);
CREATE INDEX ON invoices (company_id, client_id, position);
CREATE INDEX ON invoices (company_id, paid_at);
CREATE INDEX ON invoices (next_reminder_on, id) WHERE state = 'sent';

-- A row is a reminder that the mail server accepted.
CREATE TABLE invoice_reminders (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  invoice_id uuid NOT NULL,
  days_after_due integer NOT NULL,
  email text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, invoice_id, days_after_due),
  FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id)
);
