-- A lesson that was submitted without marks and then cancelled still has unmarked rows, which go with it.
-- The foreign key still refuses to delete a lesson that has a mark.
CREATE FUNCTION delete_unmarked_rows_of_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM attendance WHERE lesson_id = OLD.id AND mark IS NULL;
  RETURN OLD;
END $$;
CREATE TRIGGER delete_unmarked_rows BEFORE DELETE ON lessons FOR EACH ROW
  EXECUTE FUNCTION delete_unmarked_rows_of_lesson();
