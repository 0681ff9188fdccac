-- Up Migration
CREATE TABLE private_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  purpose text NOT NULL,
  -- The record that the link opens. Its table depends on purpose.
  subject_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  -- NULL lasts until the link is revoked.
  expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON private_links (subject_id);
CREATE INDEX ON private_links (expires_at) WHERE expires_at IS NOT NULL;
