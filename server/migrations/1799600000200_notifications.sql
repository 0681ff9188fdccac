-- Up Migration
CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  audience text NOT NULL CHECK (audience IN ('class', 'unit', 'network')),
  class_id uuid CHECK ((class_id IS NOT NULL) = (audience = 'class')),
  title text,
  text text NOT NULL,
  file_key uuid REFERENCES files,
  sends_copies boolean NOT NULL,
  author_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The job's progress: it walks the audience by (unit_id, student id).
  student_count integer NOT NULL,
  processed_student_count integer NOT NULL DEFAULT 0,
  last_unit_id uuid,
  last_student_id uuid,
  finished_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON announcements (unit_id, created_at, id);
CREATE INDEX ON announcements (class_id) WHERE class_id IS NOT NULL;
CREATE INDEX ON announcements (author_user_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders rows that share the same instant.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  -- A student, a guardian or a company: each has a row of payers with its own id.
  payer_id uuid,
  teacher_id uuid,
  lead_id uuid,
  recipient_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(payer_id, teacher_id, lead_id)) STORED,
  kind text NOT NULL,
  event_key text NOT NULL,
  parameters jsonb NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  -- When true, the row is visible only while one of its notification_students is in the recipient's family.
  is_about_students boolean NOT NULL,
  -- The start of the upcoming lesson that it concerns.
  starts_at timestamptz(3),
  -- The state of the WhatsApp or email copy.
  copy_status text NOT NULL
    CHECK (copy_status IN ('none', 'pending', 'whatsapp', 'email_queued', 'email_sending', 'email')),
  message_id uuid,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(payer_id, teacher_id, lead_id) = 1),
  UNIQUE (unit_id, id),
  UNIQUE (event_key, recipient_id),
  FOREIGN KEY (unit_id, payer_id) REFERENCES payers (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, teacher_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, lead_id) REFERENCES leads (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notifications (recipient_id, sequence);
CREATE INDEX ON notifications (payer_id) WHERE payer_id IS NOT NULL;
CREATE INDEX ON notifications (teacher_id) WHERE teacher_id IS NOT NULL;
CREATE INDEX ON notifications (lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON notifications (unit_id, starts_at, sequence) WHERE copy_status = 'pending';
CREATE INDEX ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX ON notifications USING brin (created_at);

CREATE TABLE notification_students (
  unit_id uuid NOT NULL,
  notification_id uuid NOT NULL,
  student_id uuid NOT NULL,
  PRIMARY KEY (notification_id, student_id),
  FOREIGN KEY (unit_id, notification_id) REFERENCES notifications (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notification_students (student_id);

-- A topic without a row uses its default channel.
CREATE TABLE notification_channels (
  unit_id uuid NOT NULL REFERENCES units,
  topic text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('whatsapp', 'email', 'app')),
  PRIMARY KEY (unit_id, topic)
);

-- The topics of which a recipient wants no WhatsApp or email copy.
CREATE TABLE notification_opt_outs (
  unit_id uuid NOT NULL,
  person_id uuid,
  guardian_id uuid,
  recipient_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(person_id, guardian_id)) STORED,
  topic text NOT NULL,
  CHECK (num_nonnulls(person_id, guardian_id) = 1),
  PRIMARY KEY (recipient_id, topic),
  FOREIGN KEY (unit_id, person_id) REFERENCES people (unit_id, id) ON DELETE CASCADE,
  FOREIGN KEY (unit_id, guardian_id) REFERENCES guardians (unit_id, id) ON DELETE CASCADE
);
