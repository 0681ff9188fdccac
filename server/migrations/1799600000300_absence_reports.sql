-- Up Migration
-- A family's notice that a student will miss a lesson. It is not a mark: the teacher still takes attendance.
CREATE TABLE absence_reports (
  unit_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  student_id uuid NOT NULL,
  reason text CHECK (reason IN ('sick', 'travel', 'school', 'other')),
  -- The lesson's date at the time of the report, which lapses when the lesson moves to another date.
  lesson_date date NOT NULL,
  reported_at timestamptz(3) NOT NULL,
  PRIMARY KEY (lesson_id, student_id),
  FOREIGN KEY (unit_id, lesson_id) REFERENCES lessons (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON absence_reports (student_id);

-- The reports that still apply.
CREATE VIEW reported_absences AS
  SELECT absence_reports.*
  FROM absence_reports
  JOIN lessons ON lessons.id = absence_reports.lesson_id AND lessons.date = absence_reports.lesson_date;
