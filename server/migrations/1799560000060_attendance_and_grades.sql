-- Up Migration
-- Declared in tie-break order: at equal updated_at the greater mark wins.
CREATE TYPE attendance_mark AS ENUM ('present', 'late', 'absent');

CREATE UNIQUE INDEX ON lessons (unit_id, id, class_id, date, status);

-- One row per student for whom a submitted lesson counts, so a percentage is a scan of this table alone.
-- A NULL mark is an enrolled student who was left unmarked; the triggers below maintain those rows.
CREATE TABLE attendance (
  unit_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- Copies of the lesson's columns. The cascading foreign key updates them when it is moved or cancelled.
  class_id uuid NOT NULL,
  lesson_date date NOT NULL,
  lesson_status lesson_status NOT NULL DEFAULT 'held',
  mark attendance_mark,
  updated_at timestamptz(3) CHECK ((mark IS NULL) = (updated_at IS NULL)),
  PRIMARY KEY (lesson_id, student_id),
  FOREIGN KEY (unit_id, lesson_id, class_id, lesson_date, lesson_status)
    REFERENCES lessons (unit_id, id, class_id, date, status) ON UPDATE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON attendance (student_id, class_id, lesson_date) INCLUDE (lesson_status, mark);
-- Reports count marks in this order without sorting. It has no INCLUDE column, so equal keys are deduplicated.
CREATE INDEX ON attendance (unit_id, lesson_date, class_id, mark) WHERE lesson_status = 'held';

-- The students on a lesson's roster: those whose enrolment dates include the lesson's date.
CREATE VIEW lesson_enrolments AS
  SELECT lessons.unit_id, lessons.id AS lesson_id, enrolments.student_id, lessons.class_id,
    lessons.date AS lesson_date, lessons.status AS lesson_status
  FROM lessons
  JOIN enrolments ON enrolments.class_id = lessons.class_id
    AND lessons.date BETWEEN enrolments.start_date AND coalesce(enrolments.end_date, 'infinity');

CREATE FUNCTION sync_unmarked_rows_of_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The class lock serializes this trigger with sync_unmarked_rows_of_enrolment.
  PERFORM FROM classes WHERE id = NEW.class_id FOR NO KEY UPDATE;
  DELETE FROM attendance WHERE lesson_id = NEW.id AND mark IS NULL;
  INSERT INTO attendance (unit_id, lesson_id, student_id, class_id, lesson_date, lesson_status)
    SELECT * FROM lesson_enrolments WHERE lesson_id = NEW.id AND lesson_status = 'held'
    ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER sync_unmarked_rows AFTER UPDATE OF status, date ON lessons FOR EACH ROW
  WHEN (NEW.status = 'held' AND (OLD.status, OLD.date) IS DISTINCT FROM (NEW.status, NEW.date))
  EXECUTE FUNCTION sync_unmarked_rows_of_lesson();

CREATE FUNCTION sync_unmarked_rows_of_enrolment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  enrolment enrolments := coalesce(NEW, OLD);
BEGIN
  PERFORM FROM classes WHERE id = enrolment.class_id FOR NO KEY UPDATE;
  DELETE FROM attendance
    WHERE student_id = enrolment.student_id AND class_id = enrolment.class_id
      AND lesson_status = 'held' AND mark IS NULL;
  INSERT INTO attendance (unit_id, lesson_id, student_id, class_id, lesson_date, lesson_status)
    SELECT * FROM lesson_enrolments
    WHERE student_id = enrolment.student_id AND class_id = enrolment.class_id AND lesson_status = 'held'
    ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER sync_unmarked_rows AFTER INSERT OR DELETE OR UPDATE OF start_date, end_date ON enrolments
  FOR EACH ROW EXECUTE FUNCTION sync_unmarked_rows_of_enrolment();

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
CREATE INDEX ON assessments (unit_id, date);

-- A blank has no row. A NULL score exempts the student from the assessment.
CREATE TABLE grades (
  unit_id uuid NOT NULL,
  assessment_id uuid NOT NULL,
  student_id uuid NOT NULL,
  score numeric(4, 2) CHECK (score BETWEEN 0 AND 10),
  PRIMARY KEY (assessment_id, student_id),
  FOREIGN KEY (unit_id, assessment_id) REFERENCES assessments (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON grades (student_id);
