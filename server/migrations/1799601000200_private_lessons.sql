-- Up Migration
-- True for the one-seat class that an hour package owns.
ALTER TABLE classes ADD is_private boolean NOT NULL DEFAULT false;

ALTER TABLE lessons
  -- When the student cancelled a private lesson. NULL when the school cancelled it.
  ADD student_cancelled_at timestamptz(3),
  -- Decided at that time, so that a new notice period changes no earlier lesson.
  ADD is_late_cancellation boolean NOT NULL DEFAULT false,
  ADD CHECK (student_cancelled_at IS NULL OR status = 'cancelled'),
  ADD CHECK (NOT is_late_cancellation OR student_cancelled_at IS NOT NULL);
