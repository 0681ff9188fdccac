-- Up Migration
CREATE TABLE second_factors (
  login_id uuid PRIMARY KEY REFERENCES logins ON DELETE CASCADE,
  secret text NOT NULL,
  -- The time step of the last accepted code. A code of this or an earlier step is refused.
  last_used_step integer NOT NULL,
  -- The unused recovery codes.
  recovery_code_hashes text[] NOT NULL
);

ALTER TABLE sessions
  ADD device_name text,
  ADD signed_in_at timestamptz(3),
  -- The secret of a set-up that this device has started and not confirmed.
  ADD pending_two_factor_secret text;

ALTER TABLE settings
  ADD requires_two_factor boolean NOT NULL DEFAULT false,
  -- Set on the head office, for itself and every unit under it.
  ADD requires_network_two_factor boolean NOT NULL DEFAULT false;

CREATE TABLE email_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  login_id uuid NOT NULL UNIQUE REFERENCES logins ON DELETE CASCADE,
  -- The membership through which the change was requested.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  requested_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Its device stays signed in. The session may have ended since.
  requesting_session_id uuid NOT NULL,
  email text NOT NULL CHECK (email = lower(email)),
  -- Null until the link is mailed.
  token_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON email_changes (user_id);
CREATE INDEX ON email_changes (requested_by);
