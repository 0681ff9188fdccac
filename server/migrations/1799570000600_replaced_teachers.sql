-- Up Migration
-- A teacher who could mark the lesson until replaced_at. The row is deleted when they are assigned again.
CREATE TABLE replaced_teachers (
  unit_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  replaced_at timestamptz(3) NOT NULL,
  PRIMARY KEY (lesson_id, teacher_id),
  FOREIGN KEY (unit_id, lesson_id) REFERENCES lessons (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON replaced_teachers (teacher_id);

-- In existing data, only the activity log distinguishes a substitute from the class's previous teacher.
INSERT INTO replaced_teachers (unit_id, lesson_id, teacher_id, replaced_at)
  SELECT lessons.unit_id, lessons.id, lessons.teacher_id, now()
  FROM lessons
  JOIN classes ON classes.id = lessons.class_id AND classes.teacher_id <> lessons.teacher_id
  JOIN units ON units.id = lessons.unit_id
  WHERE (lessons.status = 'held' OR lessons.date < (now() AT TIME ZONE units.time_zone)::date)
    AND NOT EXISTS (
      SELECT FROM activities
      WHERE type = 'lesson_teacher_changed' AND entity_id = classes.id
        AND parameters ->> 'date' = to_char(lessons.date, 'YYYY-MM-DD'));
