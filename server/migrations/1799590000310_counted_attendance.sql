-- Up Migration
-- When the lesson's attendance was taken. A cancellation keeps it, so that restoring the lesson holds it again.
ALTER TABLE lessons ADD COLUMN held_at timestamptz(3);
UPDATE lessons SET held_at = (lessons.date + lessons.start::time) AT TIME ZONE units.time_zone
    + make_interval(mins => lessons.minutes)
  FROM units
  WHERE units.id = lessons.unit_id
    AND (lessons.status = 'held' OR EXISTS (SELECT FROM attendance WHERE lesson_id = lessons.id));

-- A cleared mark is a NULL mark with an updated_at, so that an older mark that arrives later loses to it.
ALTER TABLE attendance
  DROP CONSTRAINT attendance_check,
  ADD CHECK (mark IS NULL OR updated_at IS NOT NULL),
  -- True for a mark in a pause, and for a cleared mark of a student who was not expected.
  ADD COLUMN is_excluded boolean NOT NULL DEFAULT false;

DROP INDEX attendance_student_id_class_id_lesson_date_lesson_status_ma_idx;
DROP INDEX attendance_unit_id_lesson_date_class_id_mark_idx;
CREATE INDEX attendance_student_idx ON attendance (student_id, class_id, lesson_date)
  INCLUDE (lesson_status, mark, is_excluded);
-- Reports count marks in this order without sorting. It has no INCLUDE column, so equal keys are deduplicated.
CREATE INDEX attendance_counted_idx ON attendance (unit_id, lesson_date, class_id, mark)
  WHERE lesson_status <> 'cancelled' AND NOT is_excluded;

-- The students on a lesson's roster.
CREATE OR REPLACE VIEW lesson_enrolments AS
  SELECT lessons.unit_id, lessons.id AS lesson_id, enrolments.student_id, lessons.class_id,
    lessons.date AS lesson_date, lessons.status AS lesson_status
  FROM lessons
  JOIN enrolments ON enrolments.class_id = lessons.class_id AND is_in_class(enrolments, lessons.date);

-- True when the enrolment was made on the day of its first lesson, after that lesson was held or had ended.
CREATE FUNCTION is_enrolled_after(enrolment enrolments, lesson lessons, time_zone text) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT enrolment.start_date = lesson.date
    AND (enrolment.created_at AT TIME ZONE time_zone)::date = lesson.date
    AND enrolment.created_at > least(
      lesson.held_at,
      (lesson.date + lesson.start::time) AT TIME ZONE time_zone + make_interval(mins => lesson.minutes))
$$;

-- The students for whom a held lesson counts even without a mark.
CREATE VIEW expected_attendance AS
  SELECT lessons.unit_id, lessons.id AS lesson_id, enrolments.student_id, lessons.class_id,
    lessons.date AS lesson_date, lessons.status AS lesson_status
  FROM lessons
  JOIN units ON units.id = lessons.unit_id
  JOIN enrolments ON enrolments.class_id = lessons.class_id AND is_in_class(enrolments, lessons.date)
  WHERE lessons.status = 'held' AND NOT is_enrolled_after(enrolments, lessons, units.time_zone);

-- Rebuilds the unmarked rows and is_excluded of every pair of lesson_ids and student_ids.
CREATE FUNCTION sync_attendance(lesson_ids uuid[], student_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF cardinality(lesson_ids) = 0 OR cardinality(student_ids) = 0 THEN RETURN; END IF;
  DELETE FROM attendance WHERE lesson_id = ANY (lesson_ids) AND student_id = ANY (student_ids) AND updated_at IS NULL;
  UPDATE attendance SET is_excluded = NOT is_excluded
    WHERE lesson_id = ANY (lesson_ids) AND student_id = ANY (student_ids) AND is_excluded <> CASE
      WHEN mark IS NULL THEN NOT EXISTS (
        SELECT FROM expected_attendance AS expected
        WHERE expected.lesson_id = attendance.lesson_id AND expected.student_id = attendance.student_id)
      ELSE EXISTS (
        SELECT FROM enrolments
        WHERE enrolments.class_id = attendance.class_id AND enrolments.student_id = attendance.student_id
          AND lesson_date <= coalesce(enrolments.end_date, 'infinity') AND is_paused(enrolments.id, lesson_date))
      END;
  INSERT INTO attendance (unit_id, lesson_id, student_id, class_id, lesson_date, lesson_status)
    SELECT * FROM expected_attendance WHERE lesson_id = ANY (lesson_ids) AND student_id = ANY (student_ids)
    ON CONFLICT DO NOTHING;
END $$;

CREATE FUNCTION sync_attendance_of_enrolment(enrolment enrolments) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- The class lock serializes this function with sync_unmarked_rows_of_lesson.
  PERFORM FROM classes WHERE id = enrolment.class_id FOR NO KEY UPDATE;
  PERFORM sync_attendance(
    ARRAY(
      SELECT id FROM lessons WHERE class_id = enrolment.class_id AND status = 'held'
      UNION SELECT lesson_id FROM attendance WHERE student_id = enrolment.student_id AND class_id = enrolment.class_id),
    ARRAY[enrolment.student_id]);
END $$;

CREATE OR REPLACE FUNCTION sync_unmarked_rows_of_enrolment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sync_attendance_of_enrolment(coalesce(NEW, OLD));
  RETURN NULL;
END $$;

CREATE FUNCTION sync_unmarked_rows_of_pause() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM sync_attendance_of_enrolment(enrolments) FROM enrolments WHERE id IN (NEW.enrolment_id, OLD.enrolment_id);
  RETURN NULL;
END $$;

CREATE TRIGGER sync_unmarked_rows AFTER INSERT OR DELETE OR UPDATE OF enrolment_id, start_date, end_date
  ON enrolment_pauses FOR EACH ROW EXECUTE FUNCTION sync_unmarked_rows_of_pause();

CREATE OR REPLACE FUNCTION sync_unmarked_rows_of_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM classes WHERE id = NEW.class_id FOR NO KEY UPDATE;
  -- Only a new date can change whether a mark counts, so a fully marked lesson is held with no further work.
  PERFORM sync_attendance(ARRAY[NEW.id], ARRAY(
    SELECT student_id FROM enrolments WHERE class_id = NEW.class_id
    UNION SELECT student_id FROM attendance WHERE lesson_id = NEW.id
    EXCEPT SELECT student_id FROM attendance WHERE lesson_id = NEW.id AND mark IS NOT NULL AND NEW.date = OLD.date));
  RETURN NULL;
END $$;

CREATE OR REPLACE TRIGGER sync_unmarked_rows AFTER UPDATE OF status, date ON lessons FOR EACH ROW
  WHEN (NEW.status <> 'cancelled' AND (OLD.status, OLD.date) IS DISTINCT FROM (NEW.status, NEW.date))
  EXECUTE FUNCTION sync_unmarked_rows_of_lesson();

-- A mark for a future lesson used to hold it.
UPDATE lessons SET held_at = NULL, status = CASE lessons.status WHEN 'held' THEN 'scheduled' ELSE lessons.status END
  FROM units, classes
  WHERE units.id = lessons.unit_id AND classes.id = lessons.class_id AND classes.closed_at IS NULL
    AND held_at IS NOT NULL AND lessons.date > (now() AT TIME ZONE units.time_zone)::date
    AND NOT EXISTS (
      SELECT FROM attendance WHERE lesson_id = lessons.id AND (updated_at AT TIME ZONE units.time_zone)::date >= lessons.date);

SELECT count(sync_attendance_of_enrolment(enrolments)) FROM enrolments
  WHERE status = 'active' AND (
    id IN (SELECT enrolment_id FROM enrolment_pauses)
    OR (class_id, student_id, start_date) IN (SELECT class_id, student_id, lesson_date FROM attendance WHERE mark IS NULL));
