-- Up Migration
CREATE TYPE guardian_relationship AS ENUM ('mother', 'father', 'step_parent', 'grandparent', 'relative', 'other');

CREATE TABLE student_guardians (
  unit_id uuid NOT NULL,
  student_id uuid NOT NULL,
  guardian_id uuid NOT NULL,
  relationship guardian_relationship,
  -- Only a guardian who pays sees the student's finance and contracts.
  pays boolean NOT NULL DEFAULT false,
  PRIMARY KEY (student_id, guardian_id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON student_guardians (guardian_id);

INSERT INTO student_guardians (unit_id, student_id, guardian_id, pays)
  SELECT unit_id, id, guardian_id, true FROM people WHERE guardian_id IS NOT NULL;

-- people.guardian_id is the guardian to whom new invoices go. The two triggers keep it one of the paying links.
CREATE FUNCTION link_default_guardian() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO student_guardians (unit_id, student_id, guardian_id, pays)
    VALUES (NEW.unit_id, NEW.id, NEW.guardian_id, true)
    ON CONFLICT (student_id, guardian_id) DO UPDATE SET pays = true;
  RETURN NULL;
END $$;
CREATE TRIGGER link_default_guardian AFTER INSERT OR UPDATE OF guardian_id ON people
  FOR EACH ROW WHEN (NEW.guardian_id IS NOT NULL) EXECUTE FUNCTION link_default_guardian();

CREATE FUNCTION clear_default_guardian() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR NOT NEW.pays THEN
    UPDATE people SET guardian_id = NULL WHERE id = OLD.student_id AND guardian_id = OLD.guardian_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER clear_default_guardian AFTER DELETE OR UPDATE OF pays ON student_guardians
  FOR EACH ROW WHEN (OLD.pays) EXECUTE FUNCTION clear_default_guardian();
