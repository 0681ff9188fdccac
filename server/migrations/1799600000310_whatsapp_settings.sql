-- Up Migration
-- Meta lists a number's templates under its business account.
ALTER TABLE units ADD whatsapp_business_account_id text;

-- NULL removes the limit.
ALTER TABLE settings ADD daily_model_call_limit integer DEFAULT 200 CHECK (daily_model_call_limit >= 0);

-- The calls to the language model on a unit's latest day with any.
CREATE TABLE model_call_counts (
  unit_id uuid PRIMARY KEY REFERENCES units,
  date date NOT NULL,
  call_count integer NOT NULL
);
