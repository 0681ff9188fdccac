-- Up Migration
CREATE TABLE pay_rates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  hourly_rate money_amount NOT NULL CHECK (hourly_rate >= 0),
  start_date date NOT NULL,
  -- A rate applies to one class, to private lessons, or with neither to every other lesson.
  class_id uuid,
  is_private boolean NOT NULL DEFAULT false CHECK (NOT is_private OR class_id IS NULL),
  UNIQUE (unit_id, id),
  UNIQUE NULLS NOT DISTINCT (teacher_id, start_date, class_id, is_private),
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON pay_rates (unit_id);
CREATE INDEX ON pay_rates (class_id) WHERE class_id IS NOT NULL;

CREATE TABLE pay_extras (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  month char(7) NOT NULL,
  description text NOT NULL,
  -- Negative for a deduction.
  amount money_amount NOT NULL CHECK (amount <> 0),
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON pay_extras (unit_id, month);
CREATE INDEX ON pay_extras (teacher_id);

-- A teacher's question about a line of their month.
CREATE TABLE pay_queries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  month char(7) NOT NULL,
  -- The line as the teacher saw it. Both are NULL for a question about the whole month.
  line_description text,
  line_date date,
  question text NOT NULL,
  answer text,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON pay_queries (unit_id, month);
CREATE INDEX ON pay_queries (teacher_id);

ALTER TABLE expenses
  ADD statement_id uuid UNIQUE,
  ADD FOREIGN KEY (unit_id, statement_id) REFERENCES statements (unit_id, id);
