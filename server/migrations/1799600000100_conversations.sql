-- Up Migration
CREATE TYPE contact_kind AS ENUM ('lead', 'guardian', 'student', 'teacher', 'company');
CREATE TYPE conversation_channel AS ENUM ('whatsapp', 'app');
CREATE TYPE message_sender AS ENUM ('contact', 'staff', 'assistant', 'automatic', 'reminder', 'notification');
ALTER TYPE message_kind ADD VALUE 'auto_reply';
ALTER TYPE message_kind ADD VALUE 'notification';
ALTER TYPE message_failure_reason ADD VALUE 'superseded';

-- Everyone with whom a unit can have a conversation.
CREATE VIEW contacts AS
SELECT id, unit_id, 'lead'::contact_kind AS kind, name, phone, whatsapp_opt_out, search_text FROM leads
UNION ALL
SELECT id, unit_id, 'guardian', full_name, phone, whatsapp_opt_out,
  (search_name || ' ' || coalesce(phone, '')) COLLATE "default"
FROM guardians
UNION ALL
SELECT id, unit_id, kind::text::contact_kind, full_name, phone, whatsapp_opt_out, search_text
FROM people WHERE anonymized_at IS NULL
UNION ALL
SELECT id, unit_id, 'company', name, phone, whatsapp_opt_out, to_search_text(name) || ' ' || coalesce(phone, '')
FROM payers WHERE kind = 'company';

-- A conversation has its contact's id. Its row is created with the first message.
CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  unit_id uuid NOT NULL REFERENCES units,
  lead_id uuid CHECK (lead_id = id),
  guardian_id uuid CHECK (guardian_id = id),
  person_id uuid CHECK (person_id = id),
  company_id uuid CHECK (company_id = id),
  -- The sender's number as WhatsApp reports it, which can differ from the contact's phone by one digit.
  whatsapp_phone text,
  whatsapp_user_id text,
  -- The start of WhatsApp's 24-hour reply window.
  last_inbound_at timestamptz(3),
  -- The contact's phone at last_inbound_at. The three columns above apply only while that phone is unchanged.
  contact_phone text,
  last_message_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(lead_id, guardian_id, person_id, company_id) = 1),
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, person_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, company_id) REFERENCES payers (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON conversations (unit_id, last_message_at, id);
CREATE INDEX ON conversations (unit_id, whatsapp_user_id) WHERE whatsapp_user_id IS NOT NULL;
CREATE INDEX ON conversations (lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON conversations (guardian_id) WHERE guardian_id IS NOT NULL;
CREATE INDEX ON conversations (person_id) WHERE person_id IS NOT NULL;
CREATE INDEX ON conversations (company_id) WHERE company_id IS NOT NULL;

-- A lead's timeline interleaves interactions and messages, so one sequence orders the rows that share an instant.
CREATE SEQUENCE timeline_sequence;
SELECT setval('timeline_sequence', coalesce(max(sequence), 1)) FROM interactions;
ALTER TABLE interactions ALTER sequence DROP IDENTITY, ALTER sequence SET DEFAULT nextval('timeline_sequence');

CREATE TABLE conversation_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL DEFAULT nextval('timeline_sequence'),
  unit_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  channel conversation_channel NOT NULL,
  sender message_sender NOT NULL,
  author_user_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL,
  -- The student whom the message is about.
  student_id uuid,
  -- WhatsApp's type for a message that is not text, such as image, audio or document.
  media_type text,
  file_key uuid,
  -- WhatsApp's id of a received file, until its download ends.
  provider_media_id text,
  provider_message_id text,
  -- The WhatsApp delivery of a message that the school sent.
  outbound_message_id uuid,
  -- By staff when the sender is the contact, and otherwise by the contact in the app.
  is_unread boolean NOT NULL DEFAULT false,
  -- The contact's message has had no reply, and staff have not marked it as handled.
  is_unanswered boolean NOT NULL DEFAULT false,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (unit_id, conversation_id) REFERENCES conversations (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE SET NULL (student_id),
  FOREIGN KEY (unit_id, file_key) REFERENCES files (unit_id, key),
  FOREIGN KEY (unit_id, outbound_message_id) REFERENCES outbound_messages (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON conversation_messages (conversation_id, at, sequence);
CREATE INDEX ON conversation_messages (unit_id, conversation_id) WHERE is_unread;
CREATE INDEX ON conversation_messages (unit_id, conversation_id) WHERE is_unanswered;
CREATE INDEX ON conversation_messages (outbound_message_id) WHERE outbound_message_id IS NOT NULL;
CREATE INDEX ON conversation_messages (provider_message_id) WHERE provider_message_id IS NOT NULL;
CREATE INDEX ON conversation_messages (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX ON conversation_messages USING gin (to_search_text(text) gin_trgm_ops) WHERE sender IN ('contact', 'staff');
CREATE INDEX ON conversation_messages (file_key) WHERE file_key IS NOT NULL;

-- No attachment outlives its message.
CREATE FUNCTION delete_message_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM files WHERE key = OLD.file_key;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_message_file AFTER DELETE ON conversation_messages
  FOR EACH ROW WHEN (OLD.file_key IS NOT NULL) EXECUTE FUNCTION delete_message_file();

ALTER TABLE outbound_messages
  -- What the sender gets, when it is neither a reminder nor plain text.
  ADD content jsonb,
  -- When the message was last queued again after a failure.
  ADD requeued_at timestamptz(3),
  -- Staff removed the failure from their list.
  ADD is_dismissed boolean NOT NULL DEFAULT false;

-- The released lead chat, message log and message tasks become conversations.
CREATE TEMPORARY TABLE released_messages (LIKE conversation_messages INCLUDING DEFAULTS) ON COMMIT DROP;

INSERT INTO released_messages (id, sequence, unit_id, conversation_id, channel, sender, author_user_id, text,
  media_type, provider_message_id, outbound_message_id, is_unread, is_unanswered, at)
SELECT id, sequence, unit_id, lead_id, 'whatsapp',
  CASE WHEN direction = 'inbound' THEN 'contact' WHEN by_ai THEN 'assistant' ELSE 'staff' END::message_sender,
  author_user_id, text, media_type, provider_message_id, outbound_message_id,
  is_unanswered AND EXISTS (SELECT FROM tasks WHERE deduplication_key = 'handover:' || message.lead_id AND NOT done),
  is_unanswered, at
FROM interactions AS message
CROSS JOIN LATERAL (
  SELECT direction = 'inbound' AND NOT EXISTS (
    SELECT FROM interactions AS reply
    WHERE reply.lead_id = message.lead_id AND (reply.reply_to_id = message.id
      OR reply.sequence > message.sequence AND reply.direction IS DISTINCT FROM 'inbound' AND NOT reply.by_ai)
  ) AS is_unanswered
) AS state
WHERE direction IS NOT NULL;

-- An older reminder names its recipient and has no payer_id.
INSERT INTO released_messages (unit_id, conversation_id, channel, sender, text, student_id, outbound_message_id, at)
SELECT unit_id, coalesce(payer_id, (
    SELECT guardians.id
    FROM (SELECT student_id, guardian_id FROM student_guardians
      UNION SELECT student_id, guardian_id FROM former_guardians) AS links
    JOIN guardians ON guardians.id = guardian_id
    WHERE links.student_id = reminder.student_id
      AND (recipient_name = full_name OR recipient_name = ANY (former_names) OR reminder.phone = guardians.phone)
    ORDER BY recipient_name = full_name DESC LIMIT 1
  ), student_id), 'whatsapp', 'reminder', text, student_id, id, created_at
FROM outbound_messages AS reminder WHERE student_id IS NOT NULL ORDER BY created_at;

-- A message task names its sender in its title. One whose sender is ambiguous remains only a task.
CREATE TEMPORARY TABLE message_tasks ON COMMIT DROP AS
SELECT tasks.*, sender.contact_id
FROM tasks
CROSS JOIN LATERAL (
  SELECT substring(title FROM '^(.+) (?:wrote on|escreveu no|escribió por) WhatsApp$') AS sender_name
) AS parsed
CROSS JOIN LATERAL (
  SELECT (array_agg(id))[1] AS contact_id FROM (
    SELECT id FROM guardians JOIN student_guardians ON guardian_id = id
    WHERE student_id = tasks.student_id AND sender_name = ANY (former_names || full_name)
    UNION ALL
    SELECT id FROM people
    WHERE unit_id = tasks.unit_id AND sender_name = ANY (former_names || full_name)
      AND (id = tasks.student_id OR tasks.student_id IS NULL AND kind = 'teacher')
    UNION ALL
    SELECT id FROM payers
    WHERE unit_id = tasks.unit_id AND tasks.student_id IS NULL AND kind = 'company'
      AND sender_name = coalesce(contact_name, name)
  ) AS candidates
  WHERE sender_name IS NOT NULL
  HAVING count(*) = 1
) AS sender
WHERE lead_id IS NULL AND deduplication_key IS NULL AND note IS NOT NULL;

INSERT INTO released_messages (unit_id, conversation_id, channel, sender, text, student_id, is_unread, is_unanswered, at)
SELECT unit_id, contact_id, 'whatsapp', 'contact', note, student_id, NOT done, NOT done, created_at
FROM message_tasks ORDER BY created_at;

-- A contact's latest open task stays open until the conversation is answered. The earlier unassigned ones are completed.
UPDATE tasks SET
  done = position > 1 AND tasks.assignee_id IS NULL,
  deduplication_key = CASE WHEN position = 1 THEN 'handover:' || contact_id END
FROM (
  SELECT id, contact_id, row_number() OVER (PARTITION BY contact_id ORDER BY created_at DESC) AS position
  FROM message_tasks WHERE NOT done
) AS open_tasks
WHERE tasks.id = open_tasks.id;

INSERT INTO conversations (id, unit_id, lead_id, guardian_id, person_id, company_id,
  whatsapp_phone, whatsapp_user_id, last_inbound_at, contact_phone, last_message_at)
SELECT contacts.id, contacts.unit_id, leads.id,
  CASE WHEN kind = 'guardian' THEN contacts.id END,
  CASE WHEN kind IN ('student', 'teacher') THEN contacts.id END,
  CASE WHEN kind = 'company' THEN contacts.id END,
  whatsapp_phone, whatsapp_user_id, coalesce(last_inbound_at, last_received_at), contacts.phone,
  coalesce(last_message_at, last_inbound_at)
FROM contacts
LEFT JOIN leads ON leads.id = contacts.id
LEFT JOIN (
  SELECT conversation_id, max(at) AS last_message_at,
    max(at) FILTER (WHERE sender = 'contact' AND provider_message_id IS NULL) AS last_received_at
  FROM released_messages GROUP BY conversation_id
) AS history ON conversation_id = contacts.id
WHERE last_message_at IS NOT NULL OR last_inbound_at IS NOT NULL;

INSERT INTO conversation_messages
SELECT * FROM released_messages WHERE conversation_id IN (SELECT id FROM conversations);

-- What remains in interactions is the contacts that staff logged.
DELETE FROM interactions WHERE direction IS NOT NULL;
ALTER TABLE interactions
  DROP direction, DROP media_type, DROP by_ai, DROP provider_message_id, DROP outbound_message_id, DROP reply_to_id;
DROP TYPE interaction_direction;
ALTER TABLE leads DROP whatsapp_phone, DROP whatsapp_user_id, DROP last_inbound_at;
