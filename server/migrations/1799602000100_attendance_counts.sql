-- Up Migration
-- The counts of each lesson that has a counted row of attendance, so that a report reads one row per lesson.
-- Only count_attendance writes it. A row ends with its lesson's last row of attendance, so it needs no foreign key.
CREATE TABLE attendance_counts (
  unit_id uuid NOT NULL,
  lesson_id uuid PRIMARY KEY,
  class_id uuid NOT NULL,
  lesson_date date NOT NULL,
  attended_count integer NOT NULL,
  held_count integer NOT NULL
);

-- Every writer of attendance holds the lock of its unit or class, so no two count the same lesson at once.
CREATE FUNCTION count_attendance(lesson_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF cardinality(lesson_ids) = 0 THEN RETURN; END IF;
  DELETE FROM attendance_counts WHERE lesson_id = ANY (lesson_ids);
  INSERT INTO attendance_counts
    SELECT unit_id, lesson_id, class_id, lesson_date, count(*) FILTER (WHERE mark <> 'absent' OR is_made_up), count(*)
    FROM attendance
    WHERE lesson_id = ANY (lesson_ids) AND lesson_status <> 'cancelled' AND NOT is_excluded
    GROUP BY unit_id, lesson_date, class_id, lesson_id;
END $$;

CREATE FUNCTION count_changed_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM count_attendance(ARRAY(SELECT DISTINCT lesson_id FROM changed_rows));
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON attendance REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_changed_attendance();
CREATE TRIGGER count_updated AFTER UPDATE ON attendance REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_changed_attendance();
CREATE TRIGGER count_deleted AFTER DELETE ON attendance REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_changed_attendance();

SELECT count_attendance(ARRAY(SELECT id FROM lessons));

CREATE INDEX ON attendance_counts (unit_id, lesson_date) INCLUDE (class_id, attended_count, held_count);
