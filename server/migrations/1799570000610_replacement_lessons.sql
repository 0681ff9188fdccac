-- Up Migration
-- True for a lesson that was added in place of a cancelled one. A change of slots never removes it.
ALTER TABLE lessons ADD is_replacement boolean NOT NULL DEFAULT false;
