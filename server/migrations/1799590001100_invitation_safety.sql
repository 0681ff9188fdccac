-- Up Migration
ALTER TABLE users ADD is_invitation_declined boolean NOT NULL DEFAULT false;

-- The login's is_email_verified at set-up. While false, staff who chose the password may hold the authenticator.
ALTER TABLE second_factors ADD is_owner_verified boolean NOT NULL DEFAULT false;

-- A private task is visible to its assignee only, so no colleague can complete or delete it.
ALTER TABLE tasks ADD is_private boolean NOT NULL DEFAULT false;
