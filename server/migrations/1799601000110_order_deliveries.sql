-- Up Migration
-- In a received order, the copies beyond received_qty were credited back.
ALTER TABLE order_lines ADD COLUMN received_qty integer NOT NULL DEFAULT 0, ADD CHECK (received_qty BETWEEN 0 AND qty);
UPDATE order_lines SET received_qty = qty WHERE order_id IN (SELECT id FROM orders WHERE status = 'received');

-- True while the unit asks the franchisor to credit the copies that have not arrived.
ALTER TABLE orders
  ADD COLUMN is_shortfall_reported boolean NOT NULL DEFAULT false,
  ADD CHECK (status = 'confirmed' OR NOT is_shortfall_reported);

-- NULL for a change of status.
ALTER TABLE order_events
  ADD COLUMN kind text CHECK (kind IN ('delivery', 'shortfall_reported', 'shortfall_dismissed', 'shortfall_credited')),
  ADD COLUMN copy_count integer;

-- An archived student receives no copy, so their reservations end.
INSERT INTO material_transactions (unit_id, material_id, type, adjustment, student_id, at)
SELECT materials.unit_id, materials.id, 'adjust', 'release', people.id, now()
FROM materials JOIN people ON people.id = holder_student_id
WHERE materials.status = 'reserved' AND archived_at IS NOT NULL;
UPDATE materials SET status = 'available', holder_student_id = NULL, updated_at = now()
WHERE status = 'reserved' AND holder_student_id IN (SELECT id FROM people WHERE archived_at IS NOT NULL);
