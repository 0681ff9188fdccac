-- Up Migration
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- NUMERIC accepts NaN and Infinity; the range excludes both.
CREATE DOMAIN money_amount AS numeric CHECK (VALUE > -1e15 AND VALUE < 1e15);

-- unaccent is only STABLE, so generated columns need this IMMUTABLE wrapper.
CREATE FUNCTION to_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(public.unaccent('public.unaccent', value));

CREATE TYPE language_code AS ENUM ('en', 'pt-BR', 'es');

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  parent_unit_id uuid REFERENCES units,
  credit_balance money_amount NOT NULL DEFAULT 0,
  currency char(3) NOT NULL,
  time_zone text NOT NULL,
  country_code char(2) NOT NULL,
  language language_code NOT NULL,
  legal_name text,
  tax_id text,
  address text,
  phone text,
  whatsapp_phone_number_id text UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED
);

CREATE TABLE settings (
  unit_id uuid PRIMARY KEY REFERENCES units,
  reminder_days_before integer NOT NULL DEFAULT 3,
  -- NULL selects the default wording in the unit's language.
  message_template text,
  auto_collect boolean NOT NULL DEFAULT false,
  default_due_day integer NOT NULL DEFAULT 10,
  late_fee_pct numeric(5, 2),
  passing_grade numeric(4, 2) NOT NULL DEFAULT 6,
  minimum_attendance_pct numeric(4, 1) NOT NULL DEFAULT 75
);

-- Gapless per-unit sequences, such as invoice and receipt numbers.
CREATE TABLE unit_counters (
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  value integer NOT NULL,
  PRIMARY KEY (unit_id, name)
);
