-- Up Migration
-- Someone who attends one lesson without being in its class. No figure of the class reads this table.
CREATE TABLE lesson_guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  -- NULL when a change of the timetable deleted the lesson, until the guest is moved or removed.
  lesson_id uuid,
  learner_id uuid NOT NULL,
  mark attendance_mark,
  marked_at timestamptz(3),
  suggested_level text,
  -- The lesson's start as the guest knows it. It differs from the lesson's until they are told of a move.
  known_starts_at timestamptz(3) NOT NULL,
  is_cancellation_known boolean NOT NULL DEFAULT false,
  is_reminded boolean NOT NULL DEFAULT false,
  -- True once a follow-up task was raised, or was found unnecessary.
  is_followed_up boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  UNIQUE (lesson_id, learner_id),
  FOREIGN KEY (unit_id, lesson_id) REFERENCES lessons (unit_id, id) ON DELETE SET NULL (lesson_id),
  FOREIGN KEY (unit_id, learner_id) REFERENCES lead_learners (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON lesson_guests (learner_id);
CREATE INDEX ON lesson_guests (unit_id) WHERE NOT is_followed_up;

CREATE TYPE lost_reason AS ENUM ('price', 'schedule', 'location', 'other_school', 'not_now', 'no_response', 'other');
ALTER TABLE leads ADD lost_reason lost_reason CHECK (lost_reason IS NULL OR stage = 'lost');
