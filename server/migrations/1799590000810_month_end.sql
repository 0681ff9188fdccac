-- Up Migration
-- cash_in and cash_refunded are the till's totals at closed_at. cash_removed is what left the drawer in any other way.
ALTER TABLE till_closings
  ADD COLUMN opening_float money_amount NOT NULL DEFAULT 0,
  ADD COLUMN cash_in numeric NOT NULL DEFAULT 0,
  ADD COLUMN cash_refunded numeric NOT NULL DEFAULT 0,
  ADD COLUMN cash_removed money_amount NOT NULL DEFAULT 0,
  ADD COLUMN counted_amount money_amount NOT NULL DEFAULT 0,
  ADD COLUMN note text;

-- Only the latest expense of a monthly series has repeats_on. repeat_day survives a month that is too short for it.
ALTER TABLE expenses
  ADD COLUMN repeats_on date,
  ADD COLUMN repeat_day smallint CHECK (repeat_day BETWEEN 1 AND 31),
  ADD COLUMN photo_key uuid,
  ADD CHECK ((repeats_on IS NULL) = (repeat_day IS NULL)),
  ADD FOREIGN KEY (unit_id, photo_key) REFERENCES files (unit_id, key);
CREATE INDEX ON expenses (unit_id, repeats_on) WHERE repeats_on IS NOT NULL;
CREATE INDEX ON expenses (photo_key) WHERE photo_key IS NOT NULL;

-- A cancelled invoice was still owed on the days before this instant.
ALTER TABLE invoices ADD COLUMN cancelled_at timestamptz(3);
UPDATE invoices SET cancelled_at = cancellations.at
  FROM (
    SELECT entity_id, max(at) AS at FROM activities
    WHERE type IN ('invoice_cancelled', 'invoice_renegotiated') GROUP BY entity_id
  ) AS cancellations
  WHERE cancellations.entity_id = invoices.id AND invoices.status = 'cancelled';

CREATE INDEX ON adjustments (unit_id, adjusted_on);
