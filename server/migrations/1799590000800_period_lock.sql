-- Up Migration
-- No receipt, correction or expense dated up to this day can be written.
ALTER TABLE settings ADD COLUMN locked_through date;

-- Set when the money arrived in a locked period. Late fees are calculated as of this day, and revenue uses received_on.
ALTER TABLE receipts ADD COLUMN paid_on date CHECK (paid_on < received_on);
