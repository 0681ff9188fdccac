-- Up Migration
CREATE TABLE logins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  language language_code NOT NULL,
  -- True when the holder of the password has used a link that only this email address received.
  is_email_verified boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (id, email, language)
);
INSERT INTO logins (id, email, password_hash, language, created_at)
  SELECT id, email, password_hash, language, created_at FROM users WHERE password_hash IS NOT NULL;

-- A user is one membership of a login, or an invitation while login_id is null.
ALTER TABLE users
  ADD login_id uuid,
  ADD has_invitation_mail_failed boolean NOT NULL DEFAULT false,
  -- True while the user is disabled only because its teacher has left.
  ADD is_disabled_by_departure boolean NOT NULL DEFAULT false;
UPDATE users SET login_id = id WHERE password_hash IS NOT NULL;
UPDATE users SET is_disabled_by_departure = true
  WHERE role = 'teacher' AND NOT active AND person_id IN (SELECT id FROM people WHERE status = 'left');
ALTER TABLE users
  DROP password_hash,
  DROP CONSTRAINT users_email_key,
  -- An invitation has an email and a language of its own. Those of a membership follow its login.
  ADD FOREIGN KEY (login_id, email, language) REFERENCES logins (id, email, language) ON UPDATE CASCADE;
CREATE INDEX ON users (login_id);
CREATE INDEX ON users (email);
CREATE UNIQUE INDEX ON users (unit_id, role, email) WHERE person_id IS NULL AND guardian_id IS NULL;

-- Deleting, merging or anonymizing the last membership must leave no email or password behind.
CREATE FUNCTION delete_unused_login() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The row lock serializes two units that each remove one of the last two memberships.
  PERFORM FROM logins WHERE id = OLD.login_id FOR UPDATE;
  DELETE FROM logins WHERE id = OLD.login_id AND NOT EXISTS (SELECT FROM users WHERE login_id = OLD.login_id);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_unused_login AFTER DELETE OR UPDATE OF login_id ON users
  FOR EACH ROW WHEN (OLD.login_id IS NOT NULL) EXECUTE FUNCTION delete_unused_login();

-- Shared by a sign-in's session and the sessions that switching derives from it.
ALTER TABLE sessions ADD device_id uuid NOT NULL DEFAULT gen_random_uuid();
CREATE INDEX ON sessions (device_id);

-- False for a link that staff or the operator could read.
ALTER TABLE password_tokens ADD is_mailed boolean NOT NULL DEFAULT false;
