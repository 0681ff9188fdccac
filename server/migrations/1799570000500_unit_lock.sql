-- Up Migration
-- Takes the unit's lock until the transaction ends, and returns the unit as the previous holder left it, in one
-- round trip. An advisory lock is granted in arrival order, whereas FOR SHARE on the row would starve FOR UPDATE.
CREATE FUNCTION lock_unit(unit_id uuid, is_shared boolean) RETURNS SETOF units LANGUAGE plpgsql ROWS 1 AS $$
BEGIN
  IF is_shared THEN
    PERFORM pg_advisory_xact_lock_shared(hashtextextended(unit_id::text, 0));
  ELSE
    PERFORM pg_advisory_xact_lock(hashtextextended(unit_id::text, 0));
  END IF;
  RETURN QUERY SELECT * FROM units WHERE id = unit_id;
END $$;
