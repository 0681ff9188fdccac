-- Up Migration
-- An import that was uploaded or committed before the upgrade gets the options and totals that it lacks.
UPDATE imports SET
  options = ('{"defaultKind": "student", "changeDecisions": {}, "acceptChanges": false}' || options::jsonb)::text,
  result = result || jsonb_build_object(
    'skippedCount', (result->'errorCount')::int + (result->'undecidedCount')::int,
    'openMatchCount', result->'undecidedCount',
    'newTeacherCount', 0, 'nameMatchCount', 0, 'changedCount', 0, 'openChangeCount', 0, 'updatedCount', 0,
    'departureCount', 0, 'cancelledBalanceCount', 0, 'cancelledBalanceTotal', '0');
