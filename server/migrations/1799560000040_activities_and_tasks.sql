-- Up Migration
CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders rows that share the same instant.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  type text NOT NULL,
  parameters jsonb NOT NULL,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  -- The person whose name the parameters hold. No foreign key: the row outlives a deleted person.
  person_id uuid,
  actor_user_id uuid REFERENCES users ON DELETE SET NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON activities (unit_id, at, sequence);
CREATE INDEX ON activities (at, sequence);

CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  title text NOT NULL,
  note text,
  due_at timestamptz(3) NOT NULL,
  assignee_id uuid REFERENCES users ON DELETE SET NULL,
  lead_id uuid,
  student_id uuid,
  done boolean NOT NULL DEFAULT false,
  deduplication_key text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON tasks (unit_id, done, due_at, id);
CREATE INDEX ON tasks (lead_id) WHERE lead_id IS NOT NULL;
CREATE UNIQUE INDEX ON tasks (unit_id, deduplication_key) WHERE NOT done;
