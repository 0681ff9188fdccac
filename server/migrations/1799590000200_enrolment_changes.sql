-- Up Migration
CREATE TYPE leaving_reason AS ENUM ('moving_away', 'price', 'timetable', 'teaching', 'other');
CREATE TYPE settlement_mode AS ENUM ('prorated', 'due_to_date', 'full_amount');

ALTER TABLE settings ADD COLUMN cancellation_fee_pct numeric(5, 2) CHECK (cancellation_fee_pct BETWEEN 0 AND 100);

-- An active enrolment with an end_date has a scheduled leaving or transfer.
ALTER TABLE enrolments
  ADD COLUMN leaving_reason leaving_reason,
  -- NULL unless a leaving settled the tuition.
  ADD COLUMN settlement_mode settlement_mode,
  -- Set on an enrolment that was undone. Its row stays for the invoices and documents that refer to it.
  ADD COLUMN voided_at timestamptz(3) CHECK (voided_at IS NULL OR status = 'cancelled'),
  ADD COLUMN transferred_from_enrolment_id uuid,
  -- The signed sum of the price differences of every transfer that led to this enrolment.
  ADD COLUMN price_difference money_amount NOT NULL DEFAULT 0,
  -- The earlier classes whose attendance and scores count in this enrolment's result.
  ADD COLUMN carried_class_ids uuid[] NOT NULL DEFAULT '{}',
  ADD FOREIGN KEY (unit_id, transferred_from_enrolment_id) REFERENCES enrolments (unit_id, id);
CREATE INDEX ON enrolments (transferred_from_enrolment_id) WHERE transferred_from_enrolment_id IS NOT NULL;
CREATE INDEX ON enrolments (unit_id, end_date) WHERE status = 'active' AND end_date IS NOT NULL;

ALTER TYPE adjustment_kind ADD VALUE 'settlement';
ALTER TYPE adjustment_kind ADD VALUE 'undo';

-- change_id is the enrolment or pause whose change made the row, and whose undo reverses it.
ALTER TABLE adjustments
  ADD COLUMN change_id uuid,
  ADD COLUMN reverses_adjustment_id uuid UNIQUE,
  ADD FOREIGN KEY (unit_id, reverses_adjustment_id) REFERENCES adjustments (unit_id, id),
  DROP CONSTRAINT adjustments_amount_check,
  ADD CONSTRAINT adjustments_sign_check CHECK (
    CASE WHEN reverses_adjustment_id IS NULL THEN amount > 0 ELSE amount < 0 END);
CREATE INDEX ON adjustments (change_id) WHERE change_id IS NOT NULL;

ALTER TABLE invoices ADD COLUMN change_id uuid;
CREATE INDEX ON invoices (change_id) WHERE change_id IS NOT NULL;
