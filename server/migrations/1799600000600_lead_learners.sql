-- Up Migration
-- The people who would study. The lead itself is the contact, such as a parent.
CREATE TABLE lead_learners (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  lead_id uuid NOT NULL,
  name text NOT NULL,
  age integer CHECK (age BETWEEN 1 AND 120),
  -- The placement level, in the terms of classes.level.
  level text,
  student_id uuid,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE SET NULL (student_id)
);
CREATE INDEX ON lead_learners (lead_id, sequence);
CREATE INDEX ON lead_learners (student_id) WHERE student_id IS NOT NULL;
