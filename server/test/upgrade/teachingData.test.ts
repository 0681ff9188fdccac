import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

/** States that release 0.1.0 could store, and that its recorded database lacks. */
const RELEASED_STATES = `
  SET search_path = public;
  UPDATE people SET status = 'paused' WHERE id = (
    SELECT student_id FROM enrolments WHERE status = 'active' GROUP BY 1 HAVING count(*) = 1 LIMIT 1);
  UPDATE settings SET passing_grade = 10, minimum_attendance_pct = 100;
  UPDATE lessons SET date = '2099-01-01' WHERE id = (
    SELECT lessons.id FROM lessons JOIN classes ON classes.id = class_id
    WHERE status = 'held' AND closed_at IS NULL LIMIT 1);`;

const release = releases.find(({ version }) => version === '0.1.0');
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(release.readDump() + RELEASED_STATES),
});
const queryRows = async (statement: string) => (await server.pool.query(statement)).rows;

test('a paused student gets an open pause from the day of the upgrade', async () => {
  const rows = await queryRows(
    'SELECT start_date >= current_date - 1 AS is_recent, end_date, billing FROM enrolment_pauses',
  );
  expect(rows).toEqual([{ is_recent: true, end_date: null, billing: 'keep' }]);
});

test('a future lesson that its marks had held is scheduled', async () => {
  expect(await queryRows("SELECT status FROM lessons WHERE date = '2099-01-01'")).toEqual([
    { status: 'scheduled' },
  ]);
});

test('a closed class gets pass marks that everyone who passed meets', async () => {
  const rows = await queryRows(`
    SELECT bool_and(final_grade >= passing_grade AND attendance_pct >= minimum_attendance_pct) AS meets_marks
    FROM enrolments JOIN classes ON classes.id = class_id WHERE result = 'passed'`);
  expect(rows).toEqual([{ meets_marks: true }]);
});
