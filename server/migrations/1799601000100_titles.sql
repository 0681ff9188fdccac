-- Up Migration
-- A unit's book. Its id is also the id of its first copy.
CREATE TABLE titles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  catalogue_item_id uuid REFERENCES catalogue_items,
  title text NOT NULL,
  format material_format NOT NULL,
  isbn text,
  price money_amount NOT NULL CHECK (price >= 0),
  -- False while each delivery sets the catalogue's price for students.
  has_own_price boolean NOT NULL DEFAULT true,
  -- NULL falls back to the catalogue item's link.
  textbook_url text CHECK (textbook_url LIKE 'https://%'),
  search_title text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(title)) STORED,
  UNIQUE (unit_id, id)
);
CREATE INDEX ON titles (unit_id, search_title, format, id);

-- Copies share a title when they share a name, a format and a catalogue item.
-- A copy that was added by hand joins the newest ordered copy of its name.
ALTER TABLE materials ADD COLUMN title_id uuid;
WITH copies AS (
  SELECT id, unit_id, number, search_title, format,
    coalesce(catalogue_item_id, first_value(catalogue_item_id) OVER (
      PARTITION BY unit_id, search_title, format ORDER BY catalogue_item_id IS NULL, number DESC)) AS item_id
  FROM materials
), grouped_copies AS (
  SELECT id, first_value(id) OVER (PARTITION BY unit_id, search_title, format, item_id ORDER BY number) AS title_id
  FROM copies
)
UPDATE materials SET title_id = grouped_copies.title_id FROM grouped_copies WHERE grouped_copies.id = materials.id;

-- A title takes each value from its newest copy that has one. Copies added by hand stored the catalogue's link of
-- that day, so their link is ignored when the catalogue has one.
WITH copy_groups AS (
  SELECT title_id, unit_id, format,
    (array_agg(catalogue_item_id) FILTER (WHERE catalogue_item_id IS NOT NULL))[1] AS item_id,
    (array_agg(title ORDER BY number DESC))[1] AS title,
    (array_agg(price ORDER BY number DESC))[1] AS price,
    (array_agg(isbn ORDER BY number DESC) FILTER (WHERE isbn IS NOT NULL))[1] AS isbn,
    (array_agg(textbook_url ORDER BY number DESC) FILTER (WHERE textbook_url IS NOT NULL))[1] AS newest_url,
    (array_agg(textbook_url ORDER BY number DESC)
      FILTER (WHERE textbook_url IS NOT NULL AND catalogue_item_id IS NOT NULL))[1] AS ordered_copy_url
  FROM materials GROUP BY title_id, unit_id, format
)
INSERT INTO titles (id, unit_id, catalogue_item_id, title, format, isbn, price, has_own_price, textbook_url)
SELECT title_id, copy_groups.unit_id, item_id, copy_groups.title, copy_groups.format, copy_groups.isbn, price,
  item_id IS NULL OR price <> coalesce(student_price, 0),
  CASE WHEN items.textbook_url IS NULL THEN newest_url ELSE nullif(ordered_copy_url, items.textbook_url) END
FROM copy_groups
JOIN units ON units.id = copy_groups.unit_id
LEFT JOIN catalogue_items AS items ON items.id = item_id
LEFT JOIN catalogue_prices AS prices ON prices.catalogue_item_id = item_id AND prices.currency = units.currency;

-- A copy's value that differs from its title's is kept in the note of its receive entry.
UPDATE material_transactions SET note = concat_ws(' · ', note, replaced.text)
FROM (
  SELECT materials.id, concat_ws(' · ',
    units.currency || ' ' || nullif(materials.price, titles.price),
    'ISBN ' || nullif(materials.isbn, titles.isbn),
    nullif(materials.textbook_url, coalesce(titles.textbook_url, items.textbook_url))) AS text
  FROM materials
  JOIN titles ON titles.id = materials.title_id
  JOIN units ON units.id = materials.unit_id
  LEFT JOIN catalogue_items AS items ON items.id = titles.catalogue_item_id
) AS replaced
WHERE material_id = replaced.id AND type = 'receive' AND replaced.text <> '';

ALTER TABLE materials
  ALTER COLUMN title_id SET NOT NULL,
  ADD FOREIGN KEY (unit_id, title_id) REFERENCES titles (unit_id, id),
  DROP COLUMN search_title,
  DROP COLUMN catalogue_item_id,
  DROP COLUMN title,
  DROP COLUMN format,
  DROP COLUMN isbn,
  DROP COLUMN price,
  DROP COLUMN textbook_url;
CREATE INDEX ON materials (title_id, status, number);
