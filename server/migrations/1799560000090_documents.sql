-- Up Migration
CREATE TYPE template_format AS ENUM ('docx', 'html');
CREATE TYPE document_kind AS ENUM ('contract', 'certificate', 'signed_copy');

CREATE TABLE files (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  UNIQUE (unit_id, key)
);

CREATE TABLE templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  format template_format NOT NULL,
  file_key uuid NOT NULL UNIQUE,
  tags text[] NOT NULL,
  -- The subset of tags that no record can fill.
  unknown_tags text[] NOT NULL,
  -- Every unit can use a published template.
  published boolean NOT NULL DEFAULT false,
  archived_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED,
  FOREIGN KEY (unit_id, file_key) REFERENCES files (unit_id, key)
);
CREATE INDEX ON templates (unit_id, search_name, id);

CREATE TABLE default_templates (
  unit_id uuid PRIMARY KEY REFERENCES units,
  template_id uuid NOT NULL REFERENCES templates
);

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  student_id uuid NOT NULL,
  enrolment_id uuid,
  template_id uuid REFERENCES templates,
  kind document_kind NOT NULL,
  -- The document that a signed copy reproduces.
  original_id uuid CHECK ((original_id IS NOT NULL) = (kind = 'signed_copy')),
  name text NOT NULL,
  file_key uuid NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id),
  FOREIGN KEY (unit_id, enrolment_id) REFERENCES enrolments (unit_id, id),
  FOREIGN KEY (unit_id, original_id) REFERENCES documents (unit_id, id),
  FOREIGN KEY (unit_id, file_key) REFERENCES files (unit_id, key)
);
CREATE INDEX ON documents (student_id, created_at, id);
CREATE INDEX ON documents (unit_id, created_at, id);
CREATE INDEX ON documents (enrolment_id) WHERE enrolment_id IS NOT NULL;
CREATE INDEX ON documents (original_id) WHERE original_id IS NOT NULL;
