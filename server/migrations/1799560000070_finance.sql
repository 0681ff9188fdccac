-- Up Migration
CREATE TYPE invoice_kind AS ENUM ('tuition', 'material', 'other');
CREATE TYPE invoice_status AS ENUM ('open', 'partial', 'paid', 'cancelled');
CREATE TYPE payment_method AS ENUM ('cash', 'transfer', 'card', 'online');

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  number integer NOT NULL,
  student_id uuid NOT NULL,
  enrolment_id uuid,
  kind invoice_kind NOT NULL,
  discount money_amount NOT NULL DEFAULT 0,
  total money_amount NOT NULL CHECK (total > 0),
  status invoice_status NOT NULL DEFAULT 'open',
  renegotiated_from_invoice_id uuid UNIQUE,
  -- Set on an imported opening balance. With student_id, it identifies the debt in a repeated import.
  opening_balance_due_date date,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, number),
  FOREIGN KEY (unit_id, renegotiated_from_invoice_id) REFERENCES invoices (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id),
  FOREIGN KEY (unit_id, enrolment_id) REFERENCES enrolments (unit_id, id)
);
CREATE INDEX ON invoices (unit_id, created_at, number, id);
CREATE INDEX ON invoices (created_at, number, id);
CREATE INDEX ON invoices (student_id);
CREATE INDEX ON invoices (enrolment_id) WHERE enrolment_id IS NOT NULL;

CREATE TABLE invoice_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  position integer NOT NULL,
  description text NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  unit_price money_amount NOT NULL,
  material_id uuid,
  UNIQUE (invoice_id, position),
  FOREIGN KEY (unit_id, invoice_id) REFERENCES invoices (unit_id, id)
);

CREATE TABLE installments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  -- Copied from the invoice so that the partial indexes below answer without a join.
  student_id uuid NOT NULL,
  cancelled boolean NOT NULL DEFAULT false,
  number integer NOT NULL,
  due_date date NOT NULL,
  -- Written at the currency's scale, to which the late fee is rounded.
  amount money_amount NOT NULL CHECK (amount > 0),
  paid_amount money_amount NOT NULL DEFAULT 0 CHECK (paid_amount BETWEEN 0 AND amount),
  paid_at timestamptz(3),
  method payment_method,
  -- An installment is overdue when it is outstanding and due_date is before the unit's date.
  outstanding boolean NOT NULL GENERATED ALWAYS AS (NOT cancelled AND paid_amount < amount) STORED,
  UNIQUE (unit_id, id),
  UNIQUE (invoice_id, number),
  FOREIGN KEY (unit_id, invoice_id) REFERENCES invoices (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON installments (unit_id, due_date) INCLUDE (id, student_id, amount, paid_amount, outstanding)
  WHERE outstanding;
CREATE INDEX ON installments (student_id, due_date) WHERE outstanding;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders rows that share the same instant.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  installment_id uuid NOT NULL,
  -- All money received, late_fee_amount included. Negative for a reversal, so revenue is sum(amount).
  amount money_amount NOT NULL,
  late_fee_amount money_amount NOT NULL DEFAULT 0,
  method payment_method NOT NULL,
  external_ref text,
  received_on date NOT NULL,
  -- Shared by payments that were taken together. NULL for a reversal.
  receipt_number integer,
  recorded_by_user_id uuid REFERENCES users,
  reverses_payment_id uuid UNIQUE,
  reversal_reason text,
  at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id),
  FOREIGN KEY (unit_id, reverses_payment_id) REFERENCES payments (unit_id, id)
);
CREATE INDEX ON payments (installment_id);
CREATE INDEX ON payments (unit_id, received_on, sequence) INCLUDE (amount);
CREATE INDEX ON payments (unit_id, receipt_number);

CREATE TABLE expenses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  category text NOT NULL,
  amount money_amount NOT NULL CHECK (amount > 0),
  date date NOT NULL,
  note text
);
CREATE INDEX ON expenses (unit_id, date, id);
