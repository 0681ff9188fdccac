-- Up Migration
-- A row applies from start_month until the unit's next row.
CREATE TABLE royalty_terms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  start_month char(7) NOT NULL,
  royalty_pct numeric(5, 2) NOT NULL CHECK (royalty_pct BETWEEN 0 AND 100),
  marketing_pct numeric(5, 2) NOT NULL CHECK (marketing_pct BETWEEN 0 AND 100),
  minimum_amount money_amount NOT NULL CHECK (minimum_amount >= 0),
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, start_month)
);

ALTER TYPE credit_transaction_kind ADD VALUE 'royalty';
ALTER TABLE credit_transactions
  ADD statement_id uuid UNIQUE,
  ADD FOREIGN KEY (unit_id, statement_id) REFERENCES statements (unit_id, id);
