-- Up Migration
-- A document id without its punctuation and letter case. NULL when nothing else is left.
CREATE FUNCTION to_document_key(doc_id text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN nullif(regexp_replace(lower(doc_id), '[^a-z0-9]', '', 'g'), '');

CREATE INDEX ON people (unit_id, to_document_key(doc_id));

-- Anonymization also searches for these.
ALTER TABLE people ADD former_names text[] NOT NULL DEFAULT '{}';
ALTER TABLE guardians ADD former_names text[] NOT NULL DEFAULT '{}';

UPDATE people SET former_names = array_remove(logged.names, full_name)
  FROM (
    SELECT entity_id, array_agg(DISTINCT parameters ->> 'name') AS names FROM activities
    WHERE entity = 'person' AND parameters ->> 'name' IS NOT NULL GROUP BY entity_id
  ) AS logged
  WHERE logged.entity_id = people.id AND logged.names <> ARRAY[full_name] AND anonymized_at IS NULL;

CREATE FUNCTION record_former_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.former_names := array_remove(NEW.former_names, OLD.full_name) || OLD.full_name;
  RETURN NEW;
END $$;

CREATE TRIGGER record_former_name BEFORE UPDATE OF full_name ON people FOR EACH ROW
  WHEN (NEW.full_name <> OLD.full_name AND NEW.anonymized_at IS NULL) EXECUTE FUNCTION record_former_name();
CREATE TRIGGER record_former_name BEFORE UPDATE OF full_name ON guardians FOR EACH ROW
  WHEN (NEW.full_name <> OLD.full_name) EXECUTE FUNCTION record_former_name();

-- A removed link. It grants no access: anonymization follows it.
CREATE TABLE former_guardians (
  unit_id uuid NOT NULL,
  student_id uuid NOT NULL,
  guardian_id uuid NOT NULL,
  PRIMARY KEY (student_id, guardian_id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON former_guardians (guardian_id);

-- In existing data, only a reminder shows that a guardian was linked to a student.
INSERT INTO former_guardians (unit_id, student_id, guardian_id)
  SELECT guardians.unit_id, student_id, guardians.id
  FROM outbound_messages JOIN guardians USING (unit_id, phone)
  WHERE student_id IS NOT NULL AND recipient_name = guardians.full_name
  EXCEPT SELECT unit_id, student_id, guardian_id FROM student_guardians;

CREATE FUNCTION record_former_guardian() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Selects no row when the link was deleted with its student or guardian.
  INSERT INTO former_guardians (unit_id, student_id, guardian_id)
    SELECT OLD.unit_id, people.id, guardians.id FROM people, guardians
    WHERE people.id = OLD.student_id AND people.anonymized_at IS NULL AND guardians.id = OLD.guardian_id
    ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER record_former_guardian AFTER DELETE ON student_guardians
  FOR EACH ROW EXECUTE FUNCTION record_former_guardian();

ALTER TABLE users ADD is_anonymized boolean NOT NULL DEFAULT false;
UPDATE users SET is_anonymized = true, active = false WHERE email = id || '@anonymized.invalid';
ALTER TABLE users ADD CHECK (NOT (is_anonymized AND active));

-- The names of the people and leads that were deleted before this migration.
UPDATE activities SET parameters = parameters - 'name'
  FROM (SELECT entity_id AS id FROM activities WHERE type IN ('person_deleted', 'lead_deleted')) AS deleted
  WHERE deleted.id = coalesce(activities.person_id, activities.entity_id);

CREATE VIEW erasures AS
  SELECT id, sequence, unit_id FROM activities
  WHERE type IN ('person_anonymized', 'person_deleted', 'person_merged', 'guardian_deleted', 'lead_deleted', 'lead_merged');
CREATE INDEX activities_erasures_idx ON activities (unit_id, sequence)
  WHERE type IN ('person_anonymized', 'person_deleted', 'person_merged', 'guardian_deleted', 'lead_deleted', 'lead_merged');
