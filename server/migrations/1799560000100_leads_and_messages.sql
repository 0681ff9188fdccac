-- Up Migration
CREATE TYPE lead_stage AS ENUM ('new', 'contacted', 'trial', 'proposal', 'won', 'lost');
CREATE TYPE interaction_channel AS ENUM ('whatsapp', 'call', 'visit', 'ai');
CREATE TYPE interaction_direction AS ENUM ('inbound', 'outbound');
CREATE TYPE message_kind AS ENUM ('due_reminder', 'overdue_reminder', 'manual_reminder', 'ai_reply', 'staff_reply');
-- In the order in which a message advances.
CREATE TYPE message_status AS ENUM ('queued', 'opened_on_phone', 'sent', 'not_sent', 'delivered', 'read');
CREATE TYPE message_failure_reason AS ENUM (
  'missing_phone', 'invalid_phone', 'opted_out', 'nothing_due', 'not_configured', 'window_closed',
  'undeliverable', 'rejected', 'template_fault', 'account_fault', 'service_unavailable'
);

ALTER TABLE settings
  -- NULL selects the default wording in the unit's language.
  ADD overdue_message_template text,
  -- The names under which Meta approved the two templates.
  ADD message_template_name text NOT NULL DEFAULT 'installment_due',
  ADD overdue_message_template_name text NOT NULL DEFAULT 'installment_overdue';

CREATE TABLE leads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  phone text,
  stage lead_stage NOT NULL DEFAULT 'new',
  -- The app offers whatsapp, ad, instagram, website, referral, walk_in, phone and other.
  source text NOT NULL DEFAULT 'other',
  notes text,
  student_id uuid,
  -- The sender's number as WhatsApp reports it, which can differ from phone by one digit.
  whatsapp_phone text,
  whatsapp_user_id text,
  whatsapp_opt_out boolean NOT NULL DEFAULT false,
  ai_paused boolean NOT NULL DEFAULT false,
  -- The start of the 24-hour reply window.
  last_inbound_at timestamptz(3),
  stage_changed_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The latest move or interaction. It orders a board column.
  last_activity_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  search_text text NOT NULL GENERATED ALWAYS AS (to_search_text(name) || ' ' || coalesce(phone, '')) STORED,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE SET NULL (student_id)
);
CREATE INDEX ON leads (unit_id, stage, last_activity_at, id);
CREATE INDEX ON leads (unit_id, created_at);
CREATE INDEX ON leads (unit_id, phone);
CREATE INDEX ON leads (unit_id, whatsapp_user_id) WHERE whatsapp_user_id IS NOT NULL;
CREATE INDEX ON leads (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX ON leads USING gin (search_text gin_trgm_ops);

ALTER TABLE tasks ADD FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE;

CREATE TABLE outbound_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  kind message_kind NOT NULL,
  status message_status NOT NULL DEFAULT 'queued',
  reason message_failure_reason,
  error_code integer,
  attempt_count integer NOT NULL DEFAULT 0,
  recipient_name text NOT NULL,
  phone text,
  text text NOT NULL,
  student_id uuid,
  installment_id uuid,
  -- The installment's due date when its scheduled reminder was queued.
  due_date date,
  lead_id uuid,
  provider_message_id text,
  -- Attempts that WhatsApp accepted and later reported as failed. Their late statuses are ignored.
  failed_provider_message_ids text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  -- An installment gets each scheduled reminder once per due date, however often the job runs.
  UNIQUE (installment_id, kind, due_date),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, installment_id) REFERENCES installments (unit_id, id),
  FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON outbound_messages (unit_id, created_at, id);
CREATE INDEX ON outbound_messages (unit_id, status, created_at, id);
CREATE INDEX ON outbound_messages (provider_message_id) WHERE provider_message_id IS NOT NULL;
CREATE INDEX ON outbound_messages (student_id, created_at) WHERE student_id IS NOT NULL;
CREATE INDEX ON outbound_messages (lead_id) WHERE lead_id IS NOT NULL;

-- The ids of received messages, because WhatsApp repeats a delivery for days.
CREATE TABLE inbound_messages (
  unit_id uuid NOT NULL REFERENCES units,
  provider_message_id text NOT NULL,
  processed boolean NOT NULL DEFAULT false,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (unit_id, provider_message_id)
);

CREATE TABLE interactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders rows that share the same instant.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  lead_id uuid NOT NULL,
  channel interaction_channel NOT NULL,
  -- NULL for an entry that staff logged.
  direction interaction_direction,
  text text NOT NULL,
  -- WhatsApp's type for a message that is not text, such as image or audio.
  media_type text,
  by_ai boolean NOT NULL DEFAULT false,
  author_user_id uuid REFERENCES users ON DELETE SET NULL,
  provider_message_id text,
  outbound_message_id uuid,
  -- The inbound message that an AI reply answers.
  reply_to_id uuid UNIQUE,
  at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, outbound_message_id) REFERENCES outbound_messages (unit_id, id)
    ON DELETE SET NULL (outbound_message_id),
  FOREIGN KEY (unit_id, reply_to_id) REFERENCES interactions (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON interactions (lead_id, at, sequence);
CREATE INDEX ON interactions (outbound_message_id) WHERE outbound_message_id IS NOT NULL;

CREATE TABLE faq_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  question text NOT NULL,
  answer text NOT NULL
);
CREATE INDEX ON faq_entries (unit_id, sequence);
