-- Up Migration
CREATE TYPE pause_billing AS ENUM ('keep', 'postpone', 'waive');

CREATE TABLE enrolment_pauses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  enrolment_id uuid NOT NULL,
  start_date date NOT NULL,
  -- Inclusive. NULL is until further notice: billing takes effect when it is set.
  end_date date CHECK (end_date >= start_date),
  billing pause_billing NOT NULL,
  -- The installments whose due dates the pause moved by its length.
  postponed_installment_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, enrolment_id) REFERENCES enrolments (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON enrolment_pauses (enrolment_id, start_date);

-- PL/pgSQL keeps the plan for the connection, whereas a SQL function with a subquery is planned in every statement.
CREATE FUNCTION is_paused(enrolment_id uuid, day date) RETURNS boolean LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM enrolment_pauses AS pauses
    WHERE pauses.enrolment_id = is_paused.enrolment_id
      AND day BETWEEN pauses.start_date AND coalesce(pauses.end_date, 'infinity'));
END $$;

-- The one definition of who is in a class on a date.
CREATE FUNCTION is_in_class(enrolment enrolments, day date) RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT day BETWEEN enrolment.start_date AND coalesce(enrolment.end_date, 'infinity')
    AND NOT is_paused(enrolment.id, day)
$$;

INSERT INTO enrolment_pauses (unit_id, enrolment_id, start_date, billing, created_at)
  SELECT enrolments.unit_id, enrolments.id,
    greatest((now() AT TIME ZONE units.time_zone)::date, enrolments.start_date), 'keep', now()
  FROM enrolments
  JOIN people ON people.id = enrolments.student_id AND people.status = 'paused'
  JOIN units ON units.id = enrolments.unit_id
  WHERE enrolments.status = 'active';
