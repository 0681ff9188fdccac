-- Up Migration
-- The dashboard counts active students from this index alone.
CREATE INDEX ON people (unit_id, id) INCLUDE (created_at)
  WHERE kind = 'student' AND status = 'active' AND archived_at IS NULL;
