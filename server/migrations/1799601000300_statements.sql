-- Up Migration
-- An issued monthly statement: a teacher's pay, or the unit's royalties. It and its lines are never updated.
CREATE TABLE statements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  kind text NOT NULL CHECK (kind IN ('pay', 'royalty')),
  teacher_id uuid CHECK ((teacher_id IS NOT NULL) = (kind = 'pay')),
  month char(7) NOT NULL,
  -- The sum of its lines.
  total money_amount NOT NULL,
  issued_at timestamptz(3) NOT NULL,
  -- The order of issue.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (unit_id, id),
  UNIQUE NULLS NOT DISTINCT (unit_id, kind, month, teacher_id),
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON statements (teacher_id, month) WHERE teacher_id IS NOT NULL;

CREATE TABLE statement_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  statement_id uuid NOT NULL,
  position integer NOT NULL,
  type text NOT NULL,
  -- The record that the line is for. It has no foreign key, because the line outlasts the record.
  source_id uuid,
  -- The day that the line is for. A correction's is before its statement's month.
  date date NOT NULL,
  description text,
  quantity numeric,
  rate numeric,
  amount money_amount NOT NULL,
  UNIQUE (statement_id, position),
  FOREIGN KEY (unit_id, statement_id) REFERENCES statements (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON statement_lines (unit_id, date);
CREATE INDEX ON statement_lines (source_id) WHERE source_id IS NOT NULL;
