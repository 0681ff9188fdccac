-- Up Migration
ALTER TABLE settings ADD is_enrolment_page_enabled boolean NOT NULL DEFAULT false;

-- One row for each submission of the enrolment page.
CREATE TABLE lead_consents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  lead_id uuid NOT NULL,
  -- The name as it was typed, which can differ from the lead's.
  given_by_name text NOT NULL,
  -- The sentence that was shown, in the reader's language.
  wording text NOT NULL,
  privacy_policy_url text NOT NULL,
  client_address text NOT NULL,
  given_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON lead_consents (lead_id);
