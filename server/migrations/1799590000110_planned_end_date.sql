-- Up Migration
-- The last day of the weekly slots. NULL unless a moved or added lesson has made end_date later.
ALTER TABLE classes ADD planned_end_date date;
