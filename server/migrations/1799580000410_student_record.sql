-- Up Migration
ALTER TABLE people
  -- Unlike notes, teachers read it.
  ADD care_note text,
  ADD photo_key uuid,
  -- The date on which staff were asked whether the guardians of an adult keep their access.
  ADD adult_review_on date,
  ADD FOREIGN KEY (unit_id, photo_key) REFERENCES files (unit_id, key);
CREATE INDEX ON people (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX ON people (unit_id, birth_date) WHERE adult_review_on IS NULL;

-- No photo outlives its person, whether that record is edited, deleted, merged or anonymized.
CREATE FUNCTION delete_unused_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM files WHERE key = OLD.photo_key AND NOT EXISTS (SELECT FROM people WHERE photo_key = OLD.photo_key);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_unused_photo AFTER DELETE OR UPDATE OF photo_key ON people
  FOR EACH ROW WHEN (OLD.photo_key IS NOT NULL) EXECUTE FUNCTION delete_unused_photo();
