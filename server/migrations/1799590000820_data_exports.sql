-- Up Migration
CREATE TYPE data_export_status AS ENUM ('running', 'ready', 'failed');

CREATE TABLE data_exports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL UNIQUE REFERENCES units,
  status data_export_status NOT NULL DEFAULT 'running',
  progress_pct smallint NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id)
);

-- The ZIP file, in pieces, because one bytea value holds at most 1 GB and cannot be appended to.
CREATE TABLE data_export_chunks (
  unit_id uuid NOT NULL,
  export_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (export_id, chunk_index),
  FOREIGN KEY (unit_id, export_id) REFERENCES data_exports (unit_id, id) ON DELETE CASCADE
);
ALTER TABLE data_export_chunks ALTER COLUMN content SET STORAGE EXTERNAL;
