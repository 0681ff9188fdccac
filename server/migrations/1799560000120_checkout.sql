-- Up Migration
CREATE TABLE payment_details (
  unit_id uuid PRIMARY KEY REFERENCES units,
  transfer_instructions text,
  pix_key text,
  pix_city text
);

-- `unapplied` is an approved charge for an installment that was settled or cancelled meanwhile.
CREATE TYPE payment_attempt_status AS ENUM ('unknown', 'paid', 'refused', 'unapplied');

CREATE TABLE payment_attempts (
  -- Also the gateway's idempotency key.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  -- The oldest installment of the charge, and the student's others that it also pays.
  installment_id uuid NOT NULL,
  additional_installment_ids uuid[] NOT NULL DEFAULT '{}',
  amount money_amount NOT NULL,
  started_on date NOT NULL,
  status payment_attempt_status NOT NULL DEFAULT 'unknown',
  external_ref text,
  payment_id uuid,
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id),
  FOREIGN KEY (unit_id, payment_id) REFERENCES payments (unit_id, id)
);
CREATE UNIQUE INDEX ON payment_attempts (installment_id) WHERE status = 'unknown';

-- A payer's claim to have paid by transfer. It is never money.
CREATE TABLE payment_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  -- The oldest installment of the transfer, and the student's others that it also pays.
  installment_id uuid NOT NULL,
  additional_installment_ids uuid[] NOT NULL DEFAULT '{}',
  amount money_amount NOT NULL,
  reported_on date NOT NULL,
  -- The installment's latest payment when the notice was made. Any later payment answers the notice.
  last_payment_sequence bigint NOT NULL,
  declined boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id)
);
CREATE INDEX ON payment_notices (installment_id);
CREATE INDEX ON payment_notices (unit_id) WHERE NOT declined;

CREATE VIEW open_payment_notices AS
SELECT notice.*, installments.invoice_id, installments.student_id
FROM payment_notices AS notice
JOIN installments ON installments.id = notice.installment_id
WHERE installments.outstanding AND NOT EXISTS (
  SELECT FROM payments
  WHERE payments.installment_id = notice.installment_id AND payments.sequence > notice.last_payment_sequence
);
