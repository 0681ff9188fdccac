-- Up Migration
-- The ids of the records that were merged into this one. A phone can still hold queued marks for them.
ALTER TABLE people ADD COLUMN merged_ids uuid[] NOT NULL DEFAULT '{}';
