-- Up Migration
UPDATE settings SET
  reminder_days_before = least(greatest(reminder_days_before, 0), 30),
  default_due_day = least(greatest(default_due_day, 1), 31),
  late_fee_pct = CASE WHEN late_fee_pct <> 'NaN' THEN least(greatest(late_fee_pct, 0), 100) END,
  passing_grade = least(greatest(passing_grade, 0), 10),
  minimum_attendance_pct = least(greatest(minimum_attendance_pct, 0), 100);

ALTER TABLE settings
  ADD COLUMN monthly_interest_pct numeric(5, 2) CHECK (monthly_interest_pct BETWEEN 0 AND 100),
  ADD CHECK (reminder_days_before BETWEEN 0 AND 30),
  ADD CHECK (default_due_day BETWEEN 1 AND 31),
  ADD CHECK (late_fee_pct BETWEEN 0 AND 100),
  ADD CHECK (passing_grade BETWEEN 0 AND 10),
  ADD CHECK (minimum_attendance_pct BETWEEN 0 AND 100);

-- The lowest rates since the installment first had a fee. Null until such a rate is replaced.
ALTER TABLE installments
  ADD COLUMN max_late_fee_pct numeric(5, 2) CHECK (max_late_fee_pct BETWEEN 0 AND 100),
  ADD COLUMN max_monthly_interest_pct numeric(5, 2) CHECK (max_monthly_interest_pct BETWEEN 0 AND 100);

DROP INDEX installments_outstanding_idx;
CREATE INDEX installments_outstanding_idx ON installments (unit_id, due_date)
  INCLUDE (id, student_id, payer_id, amount, paid_amount, outstanding, max_late_fee_pct, max_monthly_interest_pct)
  WHERE outstanding;
