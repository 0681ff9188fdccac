-- Up Migration
CREATE TYPE person_kind AS ENUM ('student', 'teacher');
CREATE TYPE person_status AS ENUM ('active', 'paused', 'left');

CREATE TABLE guardians (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  full_name text NOT NULL,
  phone text,
  email text,
  doc_id text,
  whatsapp_opt_out boolean NOT NULL DEFAULT false,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(full_name)) STORED,
  UNIQUE (unit_id, id)
);
CREATE INDEX ON guardians (unit_id, search_name, id);
CREATE INDEX ON guardians (unit_id, phone);

CREATE TABLE people (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  kind person_kind NOT NULL,
  full_name text NOT NULL,
  doc_id text,
  birth_date date,
  phone text,
  email text,
  address text,
  notes text,
  status person_status NOT NULL DEFAULT 'active',
  guardian_id uuid,
  whatsapp_opt_out boolean NOT NULL DEFAULT false,
  archived_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(full_name)) STORED,
  -- The name, then the phone and document id without punctuation.
  search_text text NOT NULL GENERATED ALWAYS AS (
    to_search_text(full_name) || ' ' || coalesce(phone, '') || ' ' ||
    regexp_replace(lower(coalesce(doc_id, '')), '[^a-z0-9]', '', 'g')
  ) STORED,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id)
);
CREATE INDEX ON people (unit_id, kind, search_name, id);
CREATE INDEX ON people (kind, search_name, id);
CREATE INDEX ON people USING gin (search_text gin_trgm_ops);
CREATE INDEX ON people (unit_id, phone);
CREATE INDEX ON people (guardian_id) WHERE guardian_id IS NOT NULL;
