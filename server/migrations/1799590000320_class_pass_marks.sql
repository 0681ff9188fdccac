-- Up Migration
-- The pass marks under which the class closed. Reopening keeps them.
ALTER TABLE classes
  ADD COLUMN passing_grade numeric CHECK (passing_grade BETWEEN 0 AND 10),
  ADD COLUMN minimum_attendance_pct numeric CHECK (minimum_attendance_pct BETWEEN 0 AND 100);

-- Earlier closings recorded none, so they get the unit's, lowered until everyone who passed still passes.
UPDATE classes SET (passing_grade, minimum_attendance_pct) = (
    SELECT least(settings.passing_grade, min(final_grade)), least(settings.minimum_attendance_pct, min(attendance_pct))
    FROM enrolments WHERE class_id = classes.id AND result = 'passed')
  FROM settings
  WHERE settings.unit_id = classes.unit_id AND classes.closed_at IS NOT NULL;
