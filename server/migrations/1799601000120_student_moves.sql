-- Up Migration
-- A request to move a student from unit_id to to_unit_id. Both units read it.
CREATE TABLE student_moves (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  student_id uuid NOT NULL,
  to_unit_id uuid NOT NULL REFERENCES units CHECK (to_unit_id <> unit_id),
  to_student_id uuid,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn')),
  note text,
  decline_reason text,
  -- The time of the latest status change.
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (to_unit_id, to_student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON student_moves (student_id);
CREATE INDEX ON student_moves (to_student_id) WHERE to_student_id IS NOT NULL;
CREATE INDEX ON student_moves (to_unit_id, sequence) WHERE status = 'pending';

-- A transcript row from another unit, as it was on the day of the move. It refers to nothing in that unit.
CREATE TABLE carried_results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  student_id uuid NOT NULL,
  class_id uuid NOT NULL,
  unit_name text NOT NULL,
  class_name text NOT NULL,
  level text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('finished', 'cancelled')),
  result text CHECK (result IN ('passed', 'failed')),
  is_transferred boolean NOT NULL,
  final_grade float8,
  exact_final_grade numeric,
  is_provisional boolean NOT NULL,
  attendance_pct float8,
  attended_count integer NOT NULL,
  held_count integer NOT NULL,
  class_attended_count integer,
  class_held_count integer,
  UNIQUE (student_id, class_id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
