-- Up Migration
CREATE TYPE payment_notice_status AS ENUM ('open', 'confirmed', 'declined');

ALTER TABLE payment_notices
  ADD COLUMN payer_id uuid,
  ADD COLUMN status payment_notice_status NOT NULL DEFAULT 'open',
  ADD COLUMN answered_on date,
  -- NULL on a confirmed notice whose money was recorded separately.
  ADD COLUMN receipt_id uuid,
  ADD COLUMN proof_key uuid REFERENCES files ON DELETE SET NULL,
  ADD UNIQUE (unit_id, id);
ALTER TABLE payment_attempts
  ADD COLUMN payer_id uuid,
  ADD COLUMN receipt_id uuid,
  ADD UNIQUE (unit_id, id);

CREATE TABLE payment_notice_installments (
  unit_id uuid NOT NULL,
  notice_id uuid NOT NULL,
  installment_id uuid NOT NULL,
  PRIMARY KEY (notice_id, installment_id),
  FOREIGN KEY (unit_id, notice_id) REFERENCES payment_notices (unit_id, id),
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id)
);
CREATE INDEX ON payment_notice_installments (installment_id);

CREATE TABLE payment_attempt_installments (
  unit_id uuid NOT NULL,
  attempt_id uuid NOT NULL,
  installment_id uuid NOT NULL,
  PRIMARY KEY (attempt_id, installment_id),
  FOREIGN KEY (unit_id, attempt_id) REFERENCES payment_attempts (unit_id, id),
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id)
);
CREATE INDEX ON payment_attempt_installments (installment_id);

INSERT INTO payment_notice_installments (unit_id, notice_id, installment_id)
  SELECT notice.unit_id, notice.id, installments.id
  FROM payment_notices AS notice
  JOIN installments ON installments.unit_id = notice.unit_id
    AND installments.id = ANY (installment_id || additional_installment_ids);
INSERT INTO payment_attempt_installments (unit_id, attempt_id, installment_id)
  SELECT attempt.unit_id, attempt.id, installments.id
  FROM payment_attempts AS attempt
  JOIN installments ON installments.unit_id = attempt.unit_id
    AND installments.id = ANY (installment_id || additional_installment_ids);

-- Any later payment used to hide a notice, and so did a cancellation. Only a later transfer, or a payment that
-- settled the installment, counts as an answer. Every other notice is open again.
UPDATE payment_notices AS notice SET
  payer_id = installments.payer_id,
  status = CASE
    WHEN declined THEN 'declined'
    WHEN installments.paid_amount = installments.amount OR EXISTS (
      SELECT FROM payments JOIN receipts ON receipts.id = payments.receipt_id
      WHERE payments.installment_id = notice.installment_id AND payments.sequence > last_payment_sequence
        AND payments.amount > 0 AND receipts.method = 'transfer'
    ) THEN 'confirmed'
    ELSE 'open'
  END::payment_notice_status
  FROM installments WHERE installments.id = notice.installment_id;
UPDATE payment_notices SET answered_on = reported_on WHERE status <> 'open';

UPDATE payment_attempts SET
  payer_id = (SELECT payer_id FROM installments WHERE id = installment_id),
  receipt_id = (SELECT receipt_id FROM payments WHERE id = payment_id);

DROP VIEW open_payment_notices;
ALTER TABLE payment_notices
  DROP COLUMN installment_id,
  DROP COLUMN additional_installment_ids,
  DROP COLUMN last_payment_sequence,
  DROP COLUMN declined,
  ALTER COLUMN payer_id SET NOT NULL,
  ADD FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id),
  ADD FOREIGN KEY (unit_id, receipt_id) REFERENCES receipts (unit_id, id),
  ADD CHECK (amount > 0),
  ADD CHECK ((status = 'open') = (answered_on IS NULL)),
  ADD CHECK (receipt_id IS NULL OR status = 'confirmed');
CREATE INDEX ON payment_notices (unit_id, status, sequence);
CREATE INDEX ON payment_notices (payer_id);
CREATE INDEX ON payment_notices (proof_key) WHERE proof_key IS NOT NULL;

ALTER TABLE payment_attempts
  DROP COLUMN installment_id,
  DROP COLUMN additional_installment_ids,
  DROP COLUMN payment_id,
  ALTER COLUMN payer_id SET NOT NULL,
  ADD FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id),
  ADD FOREIGN KEY (unit_id, receipt_id) REFERENCES receipts (unit_id, id),
  ADD CHECK (amount > 0),
  ADD CHECK ((status = 'paid') = (receipt_id IS NOT NULL));
CREATE INDEX ON payment_attempts (payer_id);
CREATE INDEX ON payment_attempts (unit_id) WHERE status = 'unknown';

-- The payer whom a reminder addresses.
ALTER TABLE outbound_messages
  ADD COLUMN payer_id uuid,
  ADD FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id) ON DELETE CASCADE;
UPDATE outbound_messages SET payer_id = people.payer_id
  FROM people WHERE people.id = student_id AND outbound_messages.status = 'queued';
CREATE INDEX ON outbound_messages (payer_id) WHERE payer_id IS NOT NULL;
ALTER TYPE message_failure_reason ADD VALUE 'payment_reported' AFTER 'nothing_due';

-- A company's. A student's or guardian's opt-out is on their own record.
ALTER TABLE payers ADD COLUMN whatsapp_opt_out boolean NOT NULL DEFAULT false;

CREATE OR REPLACE VIEW payer_profiles AS
SELECT payers.id, payers.unit_id, payers.kind, payers.contact_name, payers.order_number,
  coalesce(people.full_name, guardians.full_name, payers.name, '') AS name,
  coalesce(people.search_name, guardians.search_name, to_search_text(payers.name), '') AS search_name,
  coalesce(people.search_name, guardians.search_name,
    to_search_text(payers.name) || ' ' || regexp_replace(lower(coalesce(payers.tax_id, '')), '[^a-z0-9]', '', 'g')
  ) AS search_text,
  coalesce(people.doc_id, guardians.doc_id, payers.tax_id) AS tax_id,
  coalesce(people.email, guardians.email, payers.email) AS email,
  coalesce(people.phone, guardians.phone, payers.phone) AS phone,
  coalesce(people.whatsapp_opt_out, guardians.whatsapp_opt_out, payers.whatsapp_opt_out) AS whatsapp_opt_out
FROM payers
LEFT JOIN people ON people.id = payers.student_id
LEFT JOIN guardians ON guardians.id = payers.guardian_id;
