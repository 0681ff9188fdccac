-- Up Migration
-- A unit without a value of its own uses its franchisor's.
CREATE TABLE branding (
  unit_id uuid PRIMARY KEY REFERENCES units,
  logo_key uuid UNIQUE,
  privacy_policy_url text,
  FOREIGN KEY (unit_id, logo_key) REFERENCES files (unit_id, key)
);

CREATE VIEW unit_brands AS
SELECT units.id AS unit_id, coalesce(parent.name, units.name) AS name,
  coalesce(own.logo_key, inherited.logo_key) AS logo_key,
  coalesce(own.privacy_policy_url, inherited.privacy_policy_url) AS privacy_policy_url
FROM units
LEFT JOIN units AS parent ON parent.id = units.parent_unit_id
LEFT JOIN branding AS own ON own.unit_id = units.id
LEFT JOIN branding AS inherited ON inherited.unit_id = units.parent_unit_id;
