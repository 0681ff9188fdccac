-- Up Migration
ALTER TABLE people ADD anonymized_at timestamptz(3) CHECK (anonymized_at IS NULL OR archived_at IS NOT NULL);
