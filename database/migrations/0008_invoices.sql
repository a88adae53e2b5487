CREATE TYPE invoice_state AS ENUM ('draft', 'sent', 'overdue', 'paid', 'void');

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  job_id uuid NOT NULL,
  client_id uuid NOT NULL,
  number text,
  lines jsonb NOT NULL,
  total bigint NOT NULL,
  due_at date NOT NULL,
  state invoice_state NOT NULL DEFAULT 'draft',
  paid_at timestamptz(3),
  UNIQUE (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients (company_id, id)
);
CREATE UNIQUE INDEX invoices_one_per_job ON invoices (company_id, job_id) WHERE state <> 'void';
