-- Up Migration
-- A NULL column takes the value of the franchisor's row.
CREATE TABLE scorecard_targets (
  unit_id uuid PRIMARY KEY REFERENCES units,
  renewal_pct numeric(4, 1) CHECK (renewal_pct BETWEEN 0 AND 100),
  seats_pct numeric(4, 1) CHECK (seats_pct BETWEEN 0 AND 100),
  overdue_pct numeric(4, 1) CHECK (overdue_pct BETWEEN 0 AND 100),
  conversion_pct numeric(4, 1) CHECK (conversion_pct BETWEEN 0 AND 100)
);

CREATE INDEX enrolments_ended_idx ON enrolments (unit_id, end_date) WHERE end_date IS NOT NULL;
CREATE INDEX enrolments_dates_idx ON enrolments (unit_id, class_id)
  INCLUDE (id, student_id, start_date, end_date, status, transferred_to_class_id) WHERE voided_at IS NULL;
CREATE INDEX invoices_tuition_idx ON invoices (unit_id, enrolment_id) INCLUDE (billed_month)
  WHERE kind = 'tuition' AND status <> 'cancelled';
CREATE INDEX installments_paid_late_idx ON installments (unit_id, paid_at) INCLUDE (due_date, student_id)
  WHERE (paid_at AT TIME ZONE 'UTC')::date > due_date;
