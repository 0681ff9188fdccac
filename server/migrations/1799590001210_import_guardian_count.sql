-- Up Migration
UPDATE imports SET result = result || '{"openGuardianCount": 0}';
