-- Up Migration
-- Pending migrations share one transaction, so a later one can name this value only as role::text.
ALTER TYPE user_role ADD VALUE 'secretary' AFTER 'admin';

ALTER TABLE tasks
  -- What a reader needs besides tasks.manage.
  ADD COLUMN permission text,
  ADD COLUMN assigned_by_user_id uuid REFERENCES users ON DELETE SET NULL;
