-- Up Migration
CREATE TYPE bank_line_status AS ENUM ('matched', 'to_check', 'unknown', 'debit', 'recorded', 'ignored');

CREATE TABLE bank_statements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  file_name text NOT NULL,
  file_digest text NOT NULL,
  start_date date,
  end_date date,
  -- The lines that an earlier statement already had.
  repeated_line_count integer NOT NULL DEFAULT 0,
  -- The JSON of a CSV's or XLSX's cells, and how they are read. Both are cleared when the first line is recorded.
  sheet text,
  layout jsonb,
  uploaded_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, file_digest)
);
CREATE INDEX ON bank_statements (unit_id, sequence);

-- One transaction. Overlapping statements share its row.
CREATE TABLE bank_lines (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  date date NOT NULL,
  amount money_amount NOT NULL CHECK (amount <> 0),
  memo text NOT NULL,
  -- Identifies the line in a later upload, also after anonymization has changed its memo.
  memo_digest text NOT NULL,
  account text,
  reference text,
  is_ignored boolean NOT NULL DEFAULT false,
  -- Set by an undo, after which the line is never preselected.
  requires_review boolean NOT NULL DEFAULT false,
  candidates jsonb NOT NULL DEFAULT '[]',
  is_preselected boolean NOT NULL DEFAULT false,
  UNIQUE (unit_id, id)
);
CREATE INDEX ON bank_lines (unit_id, date, sequence);

CREATE TABLE bank_statement_lines (
  unit_id uuid NOT NULL,
  statement_id uuid NOT NULL,
  line_id uuid NOT NULL,
  PRIMARY KEY (statement_id, line_id),
  FOREIGN KEY (unit_id, statement_id) REFERENCES bank_statements (unit_id, id),
  FOREIGN KEY (unit_id, line_id) REFERENCES bank_lines (unit_id, id)
);
CREATE INDEX ON bank_statement_lines (line_id);

ALTER TABLE expenses ADD UNIQUE (unit_id, id);

CREATE TABLE bank_line_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  line_id uuid NOT NULL,
  receipt_id uuid UNIQUE,
  expense_id uuid UNIQUE,
  -- False when the receipt or expense existed before the match. An undo then keeps it.
  is_created boolean NOT NULL,
  CHECK (num_nonnulls(receipt_id, expense_id) = 1),
  FOREIGN KEY (unit_id, line_id) REFERENCES bank_lines (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, receipt_id) REFERENCES receipts (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, expense_id) REFERENCES expenses (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON bank_line_links (line_id);

-- A sender's name that staff confirmed for a payer.
CREATE TABLE bank_payer_names (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  payer_id uuid NOT NULL,
  line_id uuid NOT NULL,
  name text NOT NULL,
  FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, line_id) REFERENCES bank_lines (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON bank_payer_names (unit_id, payer_id);
CREATE INDEX ON bank_payer_names (line_id);

CREATE VIEW bank_line_receipts AS
SELECT line_id, receipt_id, is_created, number, payer_id, amount
FROM bank_line_links JOIN receipts ON receipts.id = receipt_id
WHERE NOT EXISTS (SELECT FROM receipt_corrections WHERE receipt_id = receipts.id AND kind = 'void');

-- The one definition of a line's status. Voiding its receipt or deleting its expense opens a line again.
CREATE VIEW bank_line_states AS
SELECT id AS line_id, open_amount,
  CASE
    WHEN open_amount = 0 THEN 'recorded'
    WHEN is_ignored THEN 'ignored'
    WHEN amount < 0 THEN 'debit'
    WHEN is_preselected THEN 'matched'
    WHEN candidates <> '[]' THEN 'to_check'
    ELSE 'unknown'
  END::bank_line_status AS status
FROM bank_lines, LATERAL (
  SELECT CASE
    WHEN bank_lines.amount > 0 THEN bank_lines.amount - coalesce(sum(amount), 0)
    WHEN EXISTS (SELECT FROM bank_line_links WHERE line_id = bank_lines.id) THEN 0
    ELSE -bank_lines.amount
  END AS open_amount
  FROM bank_line_receipts WHERE line_id = bank_lines.id
) AS linked;
