-- Up Migration
CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  language text NOT NULL,
  level text NOT NULL,
  total_minutes integer NOT NULL CHECK (total_minutes > 0),
  capacity integer NOT NULL CHECK (capacity > 0),
  -- One for each lesson, in order.
  topics text[] NOT NULL DEFAULT '{}',
  assessments jsonb NOT NULL DEFAULT '[]',
  -- NULL falls back to the setting of the class's unit.
  passing_grade numeric CHECK (passing_grade BETWEEN 0 AND 10),
  minimum_attendance_pct numeric CHECK (minimum_attendance_pct BETWEEN 0 AND 100),
  next_course_id uuid REFERENCES courses CHECK (next_course_id <> id),
  -- Every unit can use a published course, so the foreign keys to this table omit unit_id.
  published boolean NOT NULL DEFAULT false,
  archived_at timestamptz(3),
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED
);
CREATE INDEX ON courses (unit_id, search_name, id);
CREATE INDEX ON courses (search_name, id) WHERE published;

CREATE TABLE course_books (
  unit_id uuid NOT NULL REFERENCES units,
  course_id uuid NOT NULL REFERENCES courses,
  catalogue_item_id uuid NOT NULL REFERENCES catalogue_items,
  PRIMARY KEY (course_id, catalogue_item_id)
);

-- A unit's price for the classes that start from start_date until the next row's.
CREATE TABLE course_prices (
  unit_id uuid NOT NULL REFERENCES units,
  course_id uuid NOT NULL REFERENCES courses,
  start_date date NOT NULL,
  billing_mode billing_mode NOT NULL,
  tuition_amount money_amount NOT NULL CHECK (tuition_amount >= 0),
  installment_count integer CHECK (installment_count > 0),
  PRIMARY KEY (unit_id, course_id, start_date)
);

ALTER TABLE classes ADD course_id uuid REFERENCES courses;
CREATE INDEX ON classes (course_id, unit_id) WHERE course_id IS NOT NULL;

-- The course's topics as the class received them. A later edit of the course does not reach them.
CREATE TABLE class_topics (
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  lesson_number integer NOT NULL CHECK (lesson_number > 0),
  topic text NOT NULL,
  PRIMARY KEY (class_id, lesson_number),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE
);

-- The lesson that an assessment from a course follows when the class is rescheduled. NULL once its date is edited.
ALTER TABLE assessments ADD lesson_number integer CHECK (lesson_number > 0);
