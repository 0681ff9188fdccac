-- Up Migration
CREATE TYPE material_format AS ENUM ('physical', 'digital');
CREATE TYPE material_status AS ENUM ('available', 'reserved', 'withdrawn', 'written_off');
CREATE TYPE material_transaction_type AS ENUM ('receive', 'reserve', 'withdraw', 'return', 'adjust');
CREATE TYPE material_adjustment AS ENUM ('release', 'write_off');
CREATE TYPE order_status AS ENUM ('draft', 'submitted', 'grouped', 'priced', 'confirmed', 'received', 'cancelled');
CREATE TYPE credit_transaction_kind AS ENUM ('adjustment', 'order', 'refund', 'transfer');

CREATE TABLE catalogue_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  format material_format NOT NULL,
  isbn text,
  textbook_url text CHECK (textbook_url LIKE 'https://%'),
  active boolean NOT NULL DEFAULT true,
  search_title text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(title)) STORED
);
CREATE INDEX ON catalogue_items (search_title, id);

CREATE TABLE catalogue_prices (
  catalogue_item_id uuid NOT NULL REFERENCES catalogue_items,
  currency char(3) NOT NULL,
  -- The suggested cost to a unit, and the price that a student pays.
  unit_price money_amount CHECK (unit_price >= 0),
  student_price money_amount CHECK (student_price >= 0),
  PRIMARY KEY (catalogue_item_id, currency)
);

CREATE TABLE class_books (
  unit_id uuid NOT NULL,
  class_id uuid NOT NULL,
  catalogue_item_id uuid NOT NULL REFERENCES catalogue_items,
  PRIMARY KEY (class_id, catalogue_item_id),
  FOREIGN KEY (unit_id, class_id) REFERENCES classes (unit_id, id) ON DELETE CASCADE
);
CREATE INDEX ON class_books (unit_id, catalogue_item_id);

CREATE TABLE order_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  currency char(3) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON order_groups (created_at, id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  number integer NOT NULL,
  status order_status NOT NULL DEFAULT 'draft',
  group_id uuid REFERENCES order_groups,
  -- Zero until the order is priced.
  total money_amount NOT NULL DEFAULT 0 CHECK (total >= 0),
  note text,
  created_at timestamptz(3) NOT NULL,
  -- The time of the latest status change.
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, number)
);
CREATE INDEX ON orders (sequence);
CREATE INDEX ON orders (unit_id, sequence);
CREATE INDEX ON orders (status, unit_id);
CREATE INDEX ON orders (group_id) WHERE group_id IS NOT NULL;

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL,
  order_id uuid NOT NULL,
  position integer NOT NULL,
  catalogue_item_id uuid NOT NULL REFERENCES catalogue_items,
  title text NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  unit_price money_amount CHECK (unit_price >= 0),
  UNIQUE (order_id, catalogue_item_id),
  FOREIGN KEY (unit_id, order_id) REFERENCES orders (unit_id, id)
);
CREATE INDEX ON order_lines (unit_id, catalogue_item_id);

-- An order's timeline: one row per status change.
CREATE TABLE order_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  order_id uuid NOT NULL,
  status order_status NOT NULL,
  note text,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (unit_id, order_id) REFERENCES orders (unit_id, id)
);
CREATE INDEX ON order_events (order_id, sequence);

CREATE TABLE credit_transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Assigned under the unit's row lock, so it is the order of the running balance.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  kind credit_transaction_kind NOT NULL,
  amount money_amount NOT NULL CHECK (amount <> 0),
  note text,
  order_id uuid,
  counterpart_unit_id uuid REFERENCES units,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  at timestamptz(3) NOT NULL,
  UNIQUE (order_id, kind),
  FOREIGN KEY (unit_id, order_id) REFERENCES orders (unit_id, id)
);
CREATE INDEX ON credit_transactions (unit_id, sequence) INCLUDE (amount);

-- One row is one copy.
CREATE TABLE materials (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  number integer NOT NULL,
  catalogue_item_id uuid REFERENCES catalogue_items,
  title text NOT NULL,
  format material_format NOT NULL,
  isbn text,
  price money_amount NOT NULL CHECK (price >= 0),
  -- NULL falls back to the catalogue item's link.
  textbook_url text CHECK (textbook_url LIKE 'https://%'),
  status material_status NOT NULL DEFAULT 'available',
  -- The student who holds the copy or for whom it is reserved.
  holder_student_id uuid,
  -- The time of the latest status change.
  updated_at timestamptz(3) NOT NULL,
  search_title text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(title)) STORED,
  CHECK ((holder_student_id IS NOT NULL) = (status IN ('reserved', 'withdrawn'))),
  UNIQUE (unit_id, id),
  UNIQUE (unit_id, number),
  FOREIGN KEY (unit_id, holder_student_id) REFERENCES people (unit_id, id)
);
CREATE INDEX ON materials (unit_id, search_title, format, number);
CREATE INDEX ON materials (holder_student_id) WHERE holder_student_id IS NOT NULL;
CREATE INDEX ON materials (unit_id, updated_at) WHERE status = 'reserved';

CREATE TABLE material_transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL,
  material_id uuid NOT NULL,
  type material_transaction_type NOT NULL,
  adjustment material_adjustment CHECK ((adjustment IS NOT NULL) = (type = 'adjust')),
  student_id uuid,
  order_id uuid,
  invoice_id uuid,
  note text,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (unit_id, material_id) REFERENCES materials (unit_id, id),
  FOREIGN KEY (unit_id, student_id) REFERENCES people (unit_id, id),
  FOREIGN KEY (unit_id, order_id) REFERENCES orders (unit_id, id),
  FOREIGN KEY (unit_id, invoice_id) REFERENCES invoices (unit_id, id)
);
CREATE INDEX ON material_transactions (material_id, sequence);
CREATE INDEX ON material_transactions (student_id, sequence) WHERE student_id IS NOT NULL;
CREATE INDEX ON material_transactions (order_id, sequence) WHERE order_id IS NOT NULL;

ALTER TABLE invoice_items ADD FOREIGN KEY (unit_id, material_id) REFERENCES materials (unit_id, id);
