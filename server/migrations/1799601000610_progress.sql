-- Up Migration
-- Declared in ascending order.
CREATE TYPE cefr_level AS ENUM ('A1', 'A2', 'B1', 'B2', 'C1', 'C2');

-- A student's level by skill in one class. A NULL level was not assessed.
CREATE TABLE skill_records (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  student_id uuid NOT NULL,
  listening cefr_level,
  reading cefr_level,
  speaking cefr_level,
  writing cefr_level,
  comment text,
  recorded_on date NOT NULL,
  PRIMARY KEY (class_id, student_id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON skill_records (student_id);

ALTER TYPE document_kind ADD VALUE 'progress_report';

-- What a certificate says. It has its document's id and outlives it, because a printed QR code does.
CREATE TABLE certificate_records (
  id uuid PRIMARY KEY,
  unit_id uuid NOT NULL,
  student_id uuid NOT NULL,
  enrolment_id uuid NOT NULL,
  content jsonb NOT NULL,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, enrolment_id) REFERENCES enrolments (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON certificate_records (student_id);
CREATE INDEX ON certificate_records (enrolment_id);

-- The skill record of a class in another unit.
ALTER TABLE carried_results ADD skills jsonb;
