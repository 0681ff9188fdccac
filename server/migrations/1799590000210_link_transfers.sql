-- Up Migration
-- Links each earlier transfer to the enrolment that it created, and lets the tuition invoices follow.
UPDATE enrolments SET transferred_from_enrolment_id = transfers.source_id
FROM (
  SELECT DISTINCT ON (source.id) source.id AS source_id, target.id AS target_id
  FROM enrolments AS source
  JOIN enrolments AS target ON target.student_id = source.student_id
    AND target.class_id = source.transferred_to_class_id
    AND (target.created_at, target.start_date) > (source.created_at, source.start_date)
  ORDER BY source.id, target.created_at, target.start_date
) AS transfers
WHERE enrolments.id = transfers.target_id;

WITH RECURSIVE successors AS (
  SELECT transferred_from_enrolment_id AS source_id, id, 1 AS depth
  FROM enrolments WHERE transferred_from_enrolment_id IS NOT NULL
  UNION ALL
  SELECT source_id, enrolments.id, depth + 1
  FROM successors JOIN enrolments ON enrolments.transferred_from_enrolment_id = successors.id
)
UPDATE invoices SET enrolment_id = latest.id
FROM (SELECT DISTINCT ON (source_id) source_id, id FROM successors ORDER BY source_id, depth DESC) AS latest
WHERE invoices.enrolment_id = latest.source_id AND invoices.kind = 'tuition';
