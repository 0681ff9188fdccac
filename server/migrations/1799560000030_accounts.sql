-- Up Migration
CREATE TYPE user_role AS ENUM ('franchisor', 'admin', 'teacher', 'student', 'guardian');
CREATE TYPE password_token_purpose AS ENUM ('invitation', 'reset');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  role user_role NOT NULL,
  person_id uuid UNIQUE,
  guardian_id uuid UNIQUE,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text,
  display_name text NOT NULL,
  language language_code NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(display_name) || ' ' || email) STORED,
  FOREIGN KEY (unit_id, person_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON users (unit_id, search_text, id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  -- Valid until the current token is used, so a lost refresh response does not end the session.
  previous_refresh_token_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose password_token_purpose NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON password_tokens (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  operation_id text NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  response_body text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, operation_id, key)
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
