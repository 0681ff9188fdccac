-- Up Migration
CREATE TYPE lesson_status AS ENUM ('scheduled', 'held', 'cancelled');
CREATE TYPE enrolment_status AS ENUM ('active', 'finished', 'cancelled');
CREATE TYPE enrolment_result AS ENUM ('passed', 'failed');

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  level text NOT NULL,
  teacher_id uuid NOT NULL,
  room text,
  capacity integer NOT NULL CHECK (capacity > 0),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  slots jsonb NOT NULL,
  tuition_amount money_amount,
  installment_count integer,
  closed_at timestamptz(3),
  renewed_from_class_id uuid,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id),
  FOREIGN KEY (unit_id, renewed_from_class_id) REFERENCES classes (unit_id, id)
);
CREATE INDEX ON classes (unit_id, search_name, id);
CREATE INDEX ON classes (teacher_id);
CREATE INDEX ON classes (renewed_from_class_id) WHERE renewed_from_class_id IS NOT NULL;

CREATE TABLE holidays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  UNIQUE (unit_id, id)
);
CREATE INDEX ON holidays (unit_id, start_date, id);

CREATE TABLE lessons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  date date NOT NULL,
  -- Local time in the unit's time zone, as HH:MM.
  start char(5) NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  status lesson_status NOT NULL DEFAULT 'scheduled',
  teacher_id uuid NOT NULL,
  topic text,
  note text,
  -- The slot occurrence that generated the lesson. A move keeps it; an added lesson has none.
  slot_date date,
  slot_start char(5),
  -- The holiday that cancelled the lesson.
  holiday_id uuid,
  cancelled_by_closing boolean NOT NULL DEFAULT false,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id),
  FOREIGN KEY (unit_id, holiday_id) REFERENCES holidays (unit_id, id),
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON lessons (class_id, date, start);
CREATE INDEX ON lessons (unit_id, date, start);
CREATE INDEX ON lessons (teacher_id, date);
CREATE INDEX ON lessons (holiday_id) WHERE holiday_id IS NOT NULL;

CREATE TABLE enrolments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  student_id uuid NOT NULL,
  status enrolment_status NOT NULL DEFAULT 'active',
  start_date date NOT NULL,
  -- The last day of a finished or cancelled enrolment, inclusive.
  end_date date,
  discount_pct numeric(5, 2),
  cancellation_reason text,
  transferred_to_class_id uuid,
  -- Fixed when the class closes.
  final_grade numeric(3, 1),
  attendance_pct numeric(4, 1),
  result enrolment_result,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id),
  FOREIGN KEY (unit_id, transferred_to_class_id) REFERENCES classes (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id)
);
CREATE UNIQUE INDEX ON enrolments (class_id, student_id) WHERE status = 'active';
CREATE INDEX ON enrolments (class_id);
CREATE INDEX ON enrolments (student_id);
