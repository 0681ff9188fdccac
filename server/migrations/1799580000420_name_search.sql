-- Up Migration
-- Drops apostrophes, and the accents that are typed in their place. unaccent has made the typographic ones plain.
CREATE OR REPLACE FUNCTION to_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN translate(lower(public.unaccent('public.unaccent', value)), '''`´', '');

-- An update of its source recalculates a generated column.
UPDATE units SET name = name WHERE search_name ~ '[''`´]';
UPDATE guardians SET full_name = full_name WHERE search_name ~ '[''`´]';
UPDATE people SET full_name = full_name WHERE search_name ~ '[''`´]';
UPDATE users SET display_name = display_name WHERE search_text ~ '[''`´]';
UPDATE classes SET name = name WHERE search_name ~ '[''`´]';
UPDATE catalogue_items SET title = title WHERE search_title ~ '[''`´]';
UPDATE materials SET title = title WHERE search_title ~ '[''`´]';
UPDATE templates SET name = name WHERE search_name ~ '[''`´]';
UPDATE leads SET name = name WHERE search_text ~ '[''`´]';

-- The name, then the phone and document id without punctuation.
ALTER TABLE guardians ADD search_text text NOT NULL GENERATED ALWAYS AS (
  to_search_text(full_name) || ' ' || coalesce(phone, '') || ' ' ||
  regexp_replace(lower(coalesce(doc_id, '')), '[^a-z0-9]', '', 'g')
) STORED;
CREATE INDEX ON guardians USING gin (search_text gin_trgm_ops);
