-- Up Migration
ALTER TABLE settings
  -- NULL: a reported absence earns no make-up, and only staff grant one.
  ADD make_up_notice_hours integer CHECK (make_up_notice_hours >= 0),
  ADD make_up_valid_days integer NOT NULL DEFAULT 30 CHECK (make_up_valid_days > 0);

-- The last date of the make-up that the report earned. Fixed then, so that new settings change no earlier report.
ALTER TABLE absence_reports ADD make_up_expires_on date;

CREATE OR REPLACE VIEW reported_absences AS
  SELECT absence_reports.*
  FROM absence_reports
  JOIN lessons ON lessons.id = absence_reports.lesson_id AND lessons.date = absence_reports.lesson_date;

-- Each pair is stored in both directions.
CREATE TABLE equivalent_classes (
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  other_class_id uuid NOT NULL CHECK (other_class_id <> class_id),
  PRIMARY KEY (class_id, other_class_id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, other_class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON equivalent_classes (other_class_id);

-- A guest is a lead's learner on trial, or a student who makes up missed_lesson_id.
ALTER TABLE lesson_guests
  ALTER learner_id DROP NOT NULL,
  ADD student_id uuid,
  ADD missed_lesson_id uuid,
  ADD CHECK (num_nonnulls(learner_id, student_id) = 1 AND (student_id IS NULL) = (missed_lesson_id IS NULL)),
  ADD UNIQUE (student_id, missed_lesson_id),
  ADD FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (unit_id, missed_lesson_id) REFERENCES lessons (unit_id, id) ON DELETE CASCADE;
CREATE INDEX ON lesson_guests (missed_lesson_id) WHERE missed_lesson_id IS NOT NULL;

-- True when the student missed or will miss the lesson, and on make_up_date still has a result that it counts in.
CREATE FUNCTION can_make_up(student uuid, missed_lesson uuid, make_up_date date) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT EXISTS (
    SELECT FROM lessons
    JOIN classes ON classes.id = lessons.class_id
    WHERE lessons.id = missed_lesson AND lessons.status <> 'cancelled'
      AND classes.closed_at IS NULL AND NOT classes.is_private
      AND EXISTS (
        SELECT FROM enrolments
        WHERE student_id = student AND status = 'active' AND classes.id = ANY (class_id || carried_class_ids)
          AND coalesce(end_date, 'infinity') >= least(make_up_date, classes.end_date))
      AND coalesce(
        (SELECT coalesce(mark, 'absent') = 'absent' FROM attendance
          WHERE lesson_id = missed_lesson AND student_id = student AND NOT is_excluded),
        EXISTS (
          SELECT FROM reported_absences JOIN lesson_enrolments USING (lesson_id, student_id)
          WHERE lesson_id = missed_lesson AND student_id = student)))
$$;

-- A copy of "the student attended a make-up of this lesson", so that a percentage still needs no join.
-- The triggers below maintain it for absent and unmarked rows.
ALTER TABLE attendance ADD is_made_up boolean NOT NULL DEFAULT false;

DROP INDEX attendance_student_idx;
DROP INDEX attendance_counted_idx;
CREATE INDEX attendance_student_idx ON attendance (student_id, class_id, lesson_date)
  INCLUDE (lesson_status, mark, is_excluded, is_made_up);
-- Reports count marks in this order without sorting. It has no INCLUDE column, so equal keys are deduplicated.
CREATE INDEX attendance_counted_idx ON attendance (unit_id, lesson_date, class_id, mark, is_made_up)
  WHERE lesson_status <> 'cancelled' AND NOT is_excluded;

CREATE VIEW attended_make_ups AS
  SELECT lesson_guests.student_id, lesson_guests.missed_lesson_id
  FROM lesson_guests
  JOIN lessons ON lessons.id = lesson_guests.lesson_id
  WHERE lesson_guests.student_id IS NOT NULL AND lesson_guests.mark <> 'absent' AND lessons.status <> 'cancelled';

CREATE FUNCTION set_made_up_of_mark() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_made_up := EXISTS (
    SELECT FROM attended_make_ups WHERE student_id = NEW.student_id AND missed_lesson_id = NEW.lesson_id);
  RETURN NEW;
END $$;

CREATE TRIGGER set_made_up BEFORE INSERT OR UPDATE OF mark, student_id ON attendance FOR EACH ROW
  WHEN (coalesce(NEW.mark, 'absent') = 'absent') EXECUTE FUNCTION set_made_up_of_mark();

-- Skips a closed class, whose results are fixed.
CREATE FUNCTION sync_made_up(student uuid, missed_lesson uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- The class lock serializes this function with the marks of missed_lesson.
  PERFORM FROM classes
    WHERE id = (SELECT class_id FROM lessons WHERE id = missed_lesson) AND closed_at IS NULL FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;
  UPDATE attendance SET is_made_up = NOT is_made_up
    WHERE lesson_id = missed_lesson AND student_id = student AND is_made_up <> EXISTS (
      SELECT FROM attended_make_ups WHERE student_id = student AND missed_lesson_id = missed_lesson);
END $$;

CREATE FUNCTION sync_made_up_of_guest() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  guest lesson_guests := coalesce(NEW, OLD);
BEGIN
  PERFORM sync_made_up(guest.student_id, guest.missed_lesson_id);
  RETURN NULL;
END $$;

CREATE TRIGGER sync_made_up AFTER DELETE OR UPDATE OF mark, lesson_id, student_id ON lesson_guests FOR EACH ROW
  WHEN (OLD.student_id IS NOT NULL) EXECUTE FUNCTION sync_made_up_of_guest();

CREATE FUNCTION sync_made_up_of_host_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sync_made_up(student_id, missed_lesson_id) FROM lesson_guests
    WHERE lesson_id = NEW.id AND student_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER sync_made_up AFTER UPDATE OF status ON lessons FOR EACH ROW
  WHEN ((OLD.status = 'cancelled') <> (NEW.status = 'cancelled')) EXECUTE FUNCTION sync_made_up_of_host_lesson();

CREATE FUNCTION sync_made_up_of_reopened_class() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sync_made_up(student_id, lesson_id) FROM attendance
    WHERE lesson_id IN (SELECT id FROM lessons WHERE class_id = NEW.id) AND coalesce(mark, 'absent') = 'absent';
  RETURN NULL;
END $$;

CREATE TRIGGER sync_made_up AFTER UPDATE OF closed_at ON classes FOR EACH ROW
  WHEN (OLD.closed_at IS NOT NULL AND NEW.closed_at IS NULL) EXECUTE FUNCTION sync_made_up_of_reopened_class();

-- The make-ups that were marked, or that the student can still attend.
CREATE VIEW current_make_ups AS
  SELECT lesson_guests.id, lesson_guests.lesson_id, lesson_guests.student_id
  FROM lesson_guests
  LEFT JOIN lessons ON lessons.id = lesson_guests.lesson_id
  WHERE student_id IS NOT NULL AND (
    mark IS NOT NULL OR can_make_up(student_id, missed_lesson_id, coalesce(lessons.date, known_starts_at::date)));
