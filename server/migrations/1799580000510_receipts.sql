-- Up Migration
ALTER TYPE payment_method ADD VALUE 'pix';
CREATE TYPE correction_kind AS ENUM ('void', 'refund', 'reversal');
CREATE TYPE adjustment_kind AS ENUM ('discount', 'write_off', 'refund');
CREATE TYPE payment_source AS ENUM ('selected', 'excess', 'credit');

CREATE TABLE receipts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL,
  unit_id uuid NOT NULL,
  number integer NOT NULL,
  payer_id uuid NOT NULL,
  amount money_amount NOT NULL CHECK (amount > 0),
  method payment_method NOT NULL,
  external_ref text,
  received_on date NOT NULL,
  recorded_by_user_id uuid REFERENCES users,
  at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, number),
  FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id)
);
CREATE INDEX ON receipts (unit_id, received_on) INCLUDE (amount);
CREATE INDEX ON receipts (payer_id);

CREATE TABLE receipt_corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL,
  unit_id uuid NOT NULL,
  receipt_id uuid NOT NULL,
  kind correction_kind NOT NULL,
  reopens_debt boolean NOT NULL CHECK (reopens_debt OR kind = 'refund'),
  amount money_amount NOT NULL CHECK (amount > 0),
  method payment_method NOT NULL,
  reason text,
  -- The day whose revenue the correction lowers.
  effective_on date NOT NULL,
  recorded_by_user_id uuid REFERENCES users,
  at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, receipt_id) REFERENCES receipts (unit_id, id)
);
CREATE INDEX ON receipt_corrections (unit_id, effective_on);
CREATE INDEX ON receipt_corrections (receipt_id);

CREATE TABLE adjustments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL,
  unit_id uuid NOT NULL,
  installment_id uuid NOT NULL,
  kind adjustment_kind NOT NULL,
  -- Taken off the installment's amount and its invoice's total.
  amount money_amount NOT NULL CHECK (amount > 0),
  reason text,
  correction_id uuid CHECK ((correction_id IS NOT NULL) = (kind = 'refund')),
  adjusted_on date NOT NULL,
  recorded_by_user_id uuid REFERENCES users,
  at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id),
  FOREIGN KEY (unit_id, correction_id) REFERENCES receipt_corrections (unit_id, id)
);
CREATE INDEX ON adjustments (installment_id);

CREATE TABLE till_closings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  user_id uuid NOT NULL REFERENCES users,
  date date NOT NULL,
  closed_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, date, user_id)
);

-- The payments that share a number become one receipt, and each reversal becomes a correction with its id.
INSERT INTO receipts (sequence, unit_id, number, payer_id, amount, method, external_ref, received_on,
    recorded_by_user_id, at)
  SELECT DISTINCT ON (payments.unit_id, receipt_number)
    sequence, payments.unit_id, receipt_number, payer_id,
    sum(payments.amount) OVER (PARTITION BY payments.unit_id, receipt_number),
    payments.method, external_ref, received_on, recorded_by_user_id, at
  FROM payments JOIN installments ON installments.id = payments.installment_id
  WHERE reverses_payment_id IS NULL
  ORDER BY payments.unit_id, receipt_number, sequence;

ALTER TABLE payments
  ADD COLUMN receipt_id uuid,
  ADD COLUMN source payment_source NOT NULL DEFAULT 'selected',
  -- A negative payment without a correction returns its amount to the receipt's credit.
  ADD COLUMN correction_id uuid;
UPDATE payments SET receipt_id = receipts.id
  FROM receipts WHERE receipts.unit_id = payments.unit_id AND receipts.number = payments.receipt_number;
UPDATE payments SET receipt_id = original.receipt_id, correction_id = payments.id
  FROM payments AS original WHERE original.id = payments.reverses_payment_id;

INSERT INTO receipt_corrections (id, sequence, unit_id, receipt_id, kind, reopens_debt, amount, method, reason,
    effective_on, recorded_by_user_id, at)
  SELECT id, sequence, unit_id, receipt_id, 'reversal', true, -amount, method, reversal_reason,
    received_on, recorded_by_user_id, at
  FROM payments WHERE reverses_payment_id IS NOT NULL;

-- One sequence orders the three tables' rows in a payer's history and in the till.
CREATE SEQUENCE ledger_sequence;
SELECT setval('ledger_sequence', max(sequence)) FROM payments;
ALTER TABLE receipts ALTER COLUMN sequence SET DEFAULT nextval('ledger_sequence');
ALTER TABLE receipt_corrections ALTER COLUMN sequence SET DEFAULT nextval('ledger_sequence');
ALTER TABLE adjustments ALTER COLUMN sequence SET DEFAULT nextval('ledger_sequence');

ALTER TABLE payments
  DROP COLUMN method,
  DROP COLUMN external_ref,
  DROP COLUMN receipt_number,
  DROP COLUMN recorded_by_user_id,
  DROP COLUMN reversal_reason,
  -- Partial refunds give one payment several negatives.
  DROP CONSTRAINT payments_reverses_payment_id_key,
  ALTER COLUMN receipt_id SET NOT NULL,
  ADD FOREIGN KEY (unit_id, receipt_id) REFERENCES receipts (unit_id, id),
  ADD FOREIGN KEY (unit_id, correction_id) REFERENCES receipt_corrections (unit_id, id),
  ADD CONSTRAINT payments_sign_check CHECK (
    CASE WHEN reverses_payment_id IS NULL
      THEN amount > 0 AND late_fee_amount BETWEEN 0 AND amount AND correction_id IS NULL
      ELSE amount < 0 AND late_fee_amount BETWEEN amount AND 0
    END);
CREATE INDEX ON payments (receipt_id) INCLUDE (amount);
CREATE INDEX ON payments (reverses_payment_id) WHERE reverses_payment_id IS NOT NULL;

-- An adjustment can take the whole amount off.
ALTER TABLE installments DROP CONSTRAINT installments_amount_check, ADD CHECK (amount >= 0);
ALTER TABLE invoices DROP CONSTRAINT invoices_total_check, ADD CHECK (total >= 0);

-- The one definition of credit: what a receipt holds after its corrections, and has not paid to an installment.
CREATE VIEW receipt_balances AS
SELECT receipts.id AS receipt_id, receipts.payer_id,
  receipts.amount - corrected.amount AS remaining_amount,
  receipts.amount - corrected.amount - applied.amount AS credit_amount
FROM receipts,
  LATERAL (SELECT coalesce(sum(amount), 0) AS amount FROM receipt_corrections WHERE receipt_id = receipts.id) AS corrected,
  LATERAL (SELECT coalesce(sum(amount), 0) AS amount FROM payments WHERE receipt_id = receipts.id) AS applied;

-- The one definition of revenue: the sum of amount by date. A void leaves the till that took the receipt.
CREATE VIEW revenue_entries AS
SELECT id, sequence, unit_id, id AS receipt_id, 'receipt' AS kind, received_on AS date, amount::numeric, method,
  recorded_by_user_id AS till_user_id
FROM receipts
UNION ALL
SELECT id, sequence, unit_id, receipt_id, kind::text, effective_on, -amount, method,
  CASE WHEN kind = 'void'
    THEN (SELECT recorded_by_user_id FROM receipts WHERE id = receipt_id)
    ELSE recorded_by_user_id
  END
FROM receipt_corrections;
