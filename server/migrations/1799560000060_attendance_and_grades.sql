-- Up Migration
-- Declared in tie-break order: at equal updated_at the greater mark wins.
CREATE TYPE attendance_mark AS ENUM ('present', 'late', 'absent');

CREATE TABLE attendance (
  unit_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- Copied from the lesson so that reports need no join.
  class_id uuid NOT NULL,
  lesson_date date NOT NULL,
  mark attendance_mark NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (lesson_id, student_id),
  FOREIGN KEY (unit_id, lesson_id) REFERENCES lessons (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON attendance (student_id, class_id, lesson_date);
CREATE INDEX ON attendance (unit_id, lesson_date);

CREATE TABLE assessments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  title text NOT NULL,
  weight numeric(6, 2) NOT NULL CHECK (weight > 0 AND weight <= 1000),
  date date NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id)
);
CREATE INDEX ON assessments (class_id, date);

CREATE TABLE grades (
  unit_id uuid NOT NULL,
  assessment_id uuid NOT NULL,
  student_id uuid NOT NULL,
  score numeric(4, 2) NOT NULL CHECK (score BETWEEN 0 AND 10),
  PRIMARY KEY (assessment_id, student_id),
  FOREIGN KEY (unit_id, assessment_id) REFERENCES assessments (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON grades (student_id);
