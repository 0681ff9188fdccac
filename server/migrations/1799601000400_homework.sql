-- Up Migration
CREATE TABLE homework (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  -- The lesson that set it, and that lesson's date. A change of the timetable can delete the lesson.
  lesson_id uuid UNIQUE,
  date date NOT NULL,
  -- The due lesson that the teacher chose, and its date. Both are NULL for "the next lesson".
  chosen_lesson_id uuid,
  chosen_date date,
  text text NOT NULL,
  links text[] NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, lesson_id) REFERENCES lessons (unit_id, id) ON DELETE SET NULL (lesson_id),
  FOREIGN KEY (unit_id, chosen_lesson_id) REFERENCES lessons (unit_id, id) ON DELETE SET NULL (chosen_lesson_id)
);
CREATE INDEX ON homework (class_id, date, id);
CREATE INDEX ON homework (chosen_lesson_id) WHERE chosen_lesson_id IS NOT NULL;

-- What a student handed in, and the teacher's review. Either can exist without the other.
CREATE TABLE homework_submissions (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  homework_id uuid NOT NULL,
  student_id uuid NOT NULL,
  text text,
  file_key uuid UNIQUE,
  submitted_at timestamptz(3),
  is_done boolean NOT NULL DEFAULT false,
  comment text,
  PRIMARY KEY (homework_id, student_id),
  FOREIGN KEY (unit_id, homework_id) REFERENCES homework (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, file_key) REFERENCES files (unit_id, key)
);
CREATE INDEX ON homework_submissions (student_id);

-- A file or link that is shared with a class. With a homework_id, it is listed only on that homework.
CREATE TABLE class_materials (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  homework_id uuid,
  kind text NOT NULL CHECK (kind IN ('link', 'pdf', 'audio', 'image')),
  title text NOT NULL,
  url text CHECK (url LIKE 'https://%'),
  file_key uuid UNIQUE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  CHECK ((kind = 'link') = (url IS NOT NULL) AND (kind = 'link') = (file_key IS NULL)),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, homework_id) REFERENCES homework (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, file_key) REFERENCES files (unit_id, key)
);
CREATE INDEX ON class_materials (class_id, sequence);
CREATE INDEX ON class_materials (homework_id) WHERE homework_id IS NOT NULL;

-- The uploaded PDF of a digital book.
ALTER TABLE titles
  ADD file_key uuid UNIQUE,
  ADD FOREIGN KEY (unit_id, file_key) REFERENCES files (unit_id, key);

-- Cascades, merges and anonymization delete these rows, and each row is the only reference to its file.
CREATE FUNCTION delete_previous_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM files WHERE key = OLD.file_key AND key IS DISTINCT FROM NEW.file_key;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_previous_file AFTER DELETE OR UPDATE OF file_key ON homework_submissions
  FOR EACH ROW EXECUTE FUNCTION delete_previous_file();
CREATE TRIGGER delete_previous_file AFTER DELETE OR UPDATE OF file_key ON class_materials
  FOR EACH ROW EXECUTE FUNCTION delete_previous_file();
CREATE TRIGGER delete_previous_file AFTER DELETE OR UPDATE OF file_key ON titles
  FOR EACH ROW EXECUTE FUNCTION delete_previous_file();
