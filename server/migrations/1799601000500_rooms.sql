-- Up Migration
CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  name text NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(name)) STORED,
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, search_name)
);

-- Names that differ only in accents or letter case become one room, with the most frequent spelling.
INSERT INTO rooms (unit_id, name, is_archived)
SELECT unit_id, mode() WITHIN GROUP (ORDER BY room), bool_and(closed_at IS NOT NULL)
FROM classes WHERE room IS NOT NULL
GROUP BY unit_id, to_search_text(room);

ALTER TABLE classes
  ADD room_id uuid,
  -- The address of an online class's video call.
  ADD meeting_url text;

UPDATE classes SET room_id = rooms.id
FROM rooms WHERE rooms.unit_id = classes.unit_id AND rooms.search_name = to_search_text(classes.room);

ALTER TABLE classes DROP room, ADD FOREIGN KEY (unit_id, room_id) REFERENCES rooms (unit_id, id);
CREATE INDEX ON classes (room_id) WHERE room_id IS NOT NULL;

ALTER TABLE lessons
  -- NULL when the lesson is in its class's room.
  ADD room_id uuid,
  -- Counts the moves, cancellations and restorations. It is the SEQUENCE of the lesson's calendar event.
  ADD revision integer NOT NULL DEFAULT 0,
  ADD FOREIGN KEY (unit_id, room_id) REFERENCES rooms (unit_id, id);
CREATE INDEX ON lessons (room_id) WHERE room_id IS NOT NULL;

CREATE FUNCTION increment_lesson_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := OLD.revision + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER increment_revision BEFORE UPDATE ON lessons FOR EACH ROW
WHEN ((OLD.date, OLD.start, OLD.minutes, OLD.status = 'cancelled')
  IS DISTINCT FROM (NEW.date, NEW.start, NEW.minutes, NEW.status = 'cancelled'))
EXECUTE FUNCTION increment_lesson_revision();
