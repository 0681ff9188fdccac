-- Up Migration
ALTER TYPE document_kind ADD VALUE 'attachment';
-- False keeps an attachment from the family.
ALTER TABLE documents ADD COLUMN is_shared boolean NOT NULL DEFAULT true;

-- One row for each document of kind contract, with its id. The status is derived: see contractStatus.ts.
CREATE TABLE contracts (
  id uuid PRIMARY KEY,
  unit_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- The payer that the file names.
  payer_id uuid,
  -- The dates, schedule and tuition at generation. NULL without an enrolment.
  terms jsonb,
  -- Generated before contracts could be accepted. It has no payer_id or terms, and nobody is asked to accept it.
  is_legacy boolean NOT NULL DEFAULT false,
  reminded_at timestamptz(3),
  accepted_at timestamptz(3),
  acceptance_method text CHECK (acceptance_method IN ('portal', 'link', 'desk', 'paper')),
  accepted_name text,
  -- The payer in the portal, or the staff member at the desk or with the paper copy.
  accepted_by_user_id uuid REFERENCES users,
  ip_address text,
  file_sha256 text,
  voided_at timestamptz(3),
  void_reason text,
  CHECK (num_nulls(accepted_at, acceptance_method, file_sha256) IN (0, 3)),
  CHECK ((voided_at IS NULL) = (void_reason IS NULL)),
  FOREIGN KEY (unit_id, id) REFERENCES documents (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id) ON DELETE SET NULL (payer_id)
);
CREATE INDEX ON contracts (unit_id) WHERE accepted_at IS NULL AND voided_at IS NULL AND NOT is_legacy;
CREATE INDEX ON contracts (payer_id);
CREATE INDEX ON contracts (accepted_by_user_id) WHERE accepted_by_user_id IS NOT NULL;

INSERT INTO contracts (id, unit_id, is_legacy, accepted_at, acceptance_method, file_sha256)
SELECT documents.id, documents.unit_id, true, copies.signed_at,
  CASE WHEN copies.signed_at IS NOT NULL THEN 'paper' END,
  CASE WHEN copies.signed_at IS NOT NULL THEN encode(sha256(files.content), 'hex') END
FROM documents
JOIN files ON files.key = documents.file_key
CROSS JOIN LATERAL (SELECT min(created_at) AS signed_at FROM documents AS signed WHERE original_id = documents.id) AS copies
WHERE documents.kind = 'contract'
ORDER BY documents.created_at;

-- Removes the tag that followed each missing field's label.
UPDATE tasks SET note = regexp_replace(note, '([^:,]) \{\{[^}]*\}\}', '\1', 'g')
WHERE deduplication_key LIKE 'contract:%' AND NOT done;
