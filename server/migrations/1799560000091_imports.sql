-- Up Migration
-- A row lives for one day: it holds the uploaded sheet between the preview and the commit.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  file_name text NOT NULL,
  -- JSON: the file's tables. The commit clears it and sets result.
  sheet text,
  options text NOT NULL,
  result jsonb CHECK ((result IS NULL) <> (sheet IS NULL)),
  created_at timestamptz(3) NOT NULL
);
