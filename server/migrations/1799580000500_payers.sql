-- Up Migration
CREATE TYPE payer_kind AS ENUM ('student', 'guardian', 'company');

-- A student's or guardian's row has that record's id, and takes its name and contact from it.
CREATE TABLE payers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  kind payer_kind NOT NULL,
  student_id uuid UNIQUE CHECK (student_id = id),
  -- NULL once the guardian is anonymized. The row stays for its invoices and receipts.
  guardian_id uuid UNIQUE CHECK (guardian_id = id),
  name text CHECK (kind <> 'company' OR name IS NOT NULL),
  tax_id text,
  contact_name text,
  email text,
  phone text,
  order_number text,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON payers (unit_id, id) WHERE kind = 'company';

CREATE VIEW payer_profiles AS
SELECT payers.id, payers.unit_id, payers.kind, payers.contact_name, payers.order_number,
  coalesce(people.full_name, guardians.full_name, payers.name, '') AS name,
  coalesce(people.search_name, guardians.search_name, to_search_text(payers.name), '') AS search_name,
  coalesce(people.search_name, guardians.search_name,
    to_search_text(payers.name) || ' ' || regexp_replace(lower(coalesce(payers.tax_id, '')), '[^a-z0-9]', '', 'g')
  ) AS search_text,
  coalesce(people.doc_id, guardians.doc_id, payers.tax_id) AS tax_id,
  coalesce(people.email, guardians.email, payers.email) AS email,
  coalesce(people.phone, guardians.phone, payers.phone) AS phone
FROM payers
LEFT JOIN people ON people.id = payers.student_id
LEFT JOIN guardians ON guardians.id = payers.guardian_id;

CREATE FUNCTION insert_student_payers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO payers (id, unit_id, kind, student_id)
    SELECT id, unit_id, 'student', id FROM inserted WHERE kind = 'student';
  RETURN NULL;
END $$;
CREATE TRIGGER insert_student_payers AFTER INSERT ON people
  REFERENCING NEW TABLE AS inserted EXECUTE FUNCTION insert_student_payers();

CREATE FUNCTION insert_guardian_payers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO payers (id, unit_id, kind, guardian_id) SELECT id, unit_id, 'guardian', id FROM inserted;
  RETURN NULL;
END $$;
CREATE TRIGGER insert_guardian_payers AFTER INSERT ON guardians
  REFERENCING NEW TABLE AS inserted EXECUTE FUNCTION insert_guardian_payers();

INSERT INTO payers (id, unit_id, kind, student_id) SELECT id, unit_id, 'student', id FROM people WHERE kind = 'student';
INSERT INTO payers (id, unit_id, kind, guardian_id) SELECT id, unit_id, 'guardian', id FROM guardians;

ALTER TABLE people
  ADD COLUMN company_payer_id uuid,
  -- The default payer of a student's new invoices.
  ADD COLUMN payer_id uuid GENERATED ALWAYS AS (
    CASE WHEN kind = 'student' THEN coalesce(company_payer_id, guardian_id, id) END
  ) STORED,
  ADD FOREIGN KEY (unit_id, company_payer_id) REFERENCES payers (unit_id, id);
CREATE INDEX ON people (payer_id);
CREATE INDEX ON people (company_payer_id) WHERE company_payer_id IS NOT NULL;

-- NULL follows the student's default payer.
ALTER TABLE enrolments
  ADD COLUMN payer_id uuid,
  ADD FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id);
CREATE INDEX ON enrolments (payer_id) WHERE payer_id IS NOT NULL;

ALTER TABLE invoices ADD COLUMN payer_id uuid;
ALTER TABLE installments ADD COLUMN payer_id uuid;
UPDATE invoices SET payer_id = people.payer_id FROM people WHERE people.id = invoices.student_id;
UPDATE installments SET payer_id = invoices.payer_id, student_id = invoices.student_id
  FROM invoices WHERE invoices.id = installments.invoice_id;

ALTER TABLE invoices
  ALTER COLUMN payer_id SET NOT NULL,
  ADD FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id),
  ADD UNIQUE (id, student_id, payer_id);
CREATE INDEX ON invoices (payer_id);

-- student_id and payer_id are copies of the invoice's, which the foreign key keeps equal.
ALTER TABLE installments
  ALTER COLUMN payer_id SET NOT NULL,
  ADD FOREIGN KEY (invoice_id, student_id, payer_id) REFERENCES invoices (id, student_id, payer_id) ON UPDATE CASCADE;
CREATE INDEX ON installments (payer_id, due_date) WHERE outstanding;

DROP INDEX installments_unit_id_due_date_id_student_id_amount_paid_amo_idx;
CREATE INDEX installments_outstanding_idx ON installments (unit_id, due_date)
  INCLUDE (id, student_id, payer_id, amount, paid_amount, outstanding) WHERE outstanding;
