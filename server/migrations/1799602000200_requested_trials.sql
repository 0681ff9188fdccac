-- Up Migration
-- The trial lesson that a lead picked in this message, as the assistant read it.
ALTER TABLE conversation_messages
  ADD requested_lesson_id uuid,
  ADD FOREIGN KEY (unit_id, requested_lesson_id) REFERENCES lessons (unit_id, id) ON DELETE SET NULL (requested_lesson_id);
CREATE INDEX ON conversation_messages (requested_lesson_id) WHERE requested_lesson_id IS NOT NULL;
