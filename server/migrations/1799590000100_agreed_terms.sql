-- Up Migration
CREATE TYPE billing_mode AS ENUM ('course', 'monthly');

-- With 'monthly', tuition_amount is the price of one month.
ALTER TABLE classes ADD billing_mode billing_mode NOT NULL DEFAULT 'course';

ALTER TABLE settings ADD enrolment_fee money_amount CHECK (enrolment_fee >= 0);

CREATE TABLE discounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  discount_pct numeric(5, 2) NOT NULL CHECK (discount_pct > 0 AND discount_pct <= 100),
  UNIQUE (unit_id, id)
);
CREATE UNIQUE INDEX discounts_name_key ON discounts (unit_id, lower(name));

ALTER TABLE enrolments
  ADD billing_mode billing_mode NOT NULL DEFAULT 'course',
  -- Before the discount, for the course or for one month. NULL until a price is agreed.
  ADD price money_amount,
  -- Replaces price in the month of first_due_date, when that month is prorated.
  ADD first_month_price money_amount,
  ADD discount_amount money_amount NOT NULL DEFAULT 0,
  ADD discount_name text,
  ADD installment_count integer NOT NULL DEFAULT 1 CHECK (installment_count > 0),
  ADD first_due_date date,
  ADD enrolment_fee money_amount,
  ADD is_fee_pending boolean NOT NULL DEFAULT false,
  -- The first day of the earliest month that was neither invoiced nor skipped. NULL unless billed monthly.
  ADD next_billing_month date;
CREATE INDEX ON enrolments (unit_id, next_billing_month) WHERE next_billing_month IS NOT NULL;
CREATE INDEX ON enrolments (unit_id) WHERE is_fee_pending;

-- The first day of the month that a monthly invoice covers.
ALTER TABLE invoices ADD billed_month date;

UPDATE enrolments
SET price = classes.tuition_amount,
  discount_amount = coalesce(round(classes.tuition_amount * discount_pct / 100, scale(classes.tuition_amount)), 0),
  installment_count = coalesce(classes.installment_count, 1),
  first_due_date = (
    -- Adding months to a date in January clamps the due day to a shorter month.
    SELECT min(due_date)
    FROM generate_series(0, 12) AS month_index,
      LATERAL (SELECT (make_date(extract(year FROM enrolments.start_date)::int, 1, settings.default_due_day)
        + make_interval(months => month_index))::date AS due_date) AS due_dates
    WHERE due_date >= enrolments.start_date)
FROM classes JOIN settings USING (unit_id)
WHERE classes.id = enrolments.class_id;

-- A transfer left the invoice on the earlier enrolment, so the search follows transfers backwards.
WITH RECURSIVE ancestors AS (
  SELECT id AS enrolment_id, id, student_id, class_id, created_at FROM enrolments
  UNION
  SELECT ancestors.enrolment_id, earlier.id, earlier.student_id, earlier.class_id, earlier.created_at
  FROM ancestors
  JOIN enrolments AS earlier ON earlier.student_id = ancestors.student_id
    AND earlier.transferred_to_class_id = ancestors.class_id AND earlier.created_at <= ancestors.created_at
), first_invoices AS (
  SELECT DISTINCT ON (ancestors.enrolment_id) ancestors.enrolment_id, invoices.id, invoices.discount,
    invoices.total + invoices.discount AS price
  FROM ancestors JOIN invoices ON invoices.enrolment_id = ancestors.id
  WHERE invoices.kind = 'tuition' AND invoices.renegotiated_from_invoice_id IS NULL
  ORDER BY ancestors.enrolment_id,
    -- An invoice that was cancelled with no renegotiation counts only when there is no other.
    invoices.status = 'cancelled'
      AND NOT EXISTS (SELECT FROM invoices AS later WHERE later.renegotiated_from_invoice_id = invoices.id),
    invoices.number
)
UPDATE enrolments
SET price = first_invoices.price,
  discount_amount = discount,
  discount_pct = CASE
    WHEN round(first_invoices.price * coalesce(discount_pct, 0) / 100, scale(first_invoices.price)) = discount
    THEN discount_pct ELSE round(discount * 100 / first_invoices.price, 2) END,
  (installment_count, first_due_date) = (
    SELECT count(*), min(due_date) FROM installments WHERE invoice_id = first_invoices.id)
FROM first_invoices
WHERE first_invoices.enrolment_id = enrolments.id;

ALTER TABLE enrolments ALTER first_due_date SET NOT NULL;
