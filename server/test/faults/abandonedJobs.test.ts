import { beforeEach, expect, test } from 'vitest';
import { unlockAbandonedJobs } from '../../src/jobs/unlockAbandonedJobs.js';
import { startTestServer } from '../support/testServer.js';

const { database, pool } = await startTestServer();

beforeEach(() => pool.query('DELETE FROM graphile_worker._private_jobs'));

async function addLockedJob(lockedBy: string, lockAge: string) {
  const { rows } = await pool.query("SELECT id FROM graphile_worker.add_job('send_reminder')");
  await pool.query(
    'UPDATE graphile_worker._private_jobs SET locked_by = $2, locked_at = now() - $3::interval WHERE id = $1',
    [rows[0].id, lockedBy, lockAge],
  );
}

async function listLockHolders() {
  const { rows } = await pool.query('SELECT locked_by FROM graphile_worker.jobs ORDER BY id');
  return rows.map((row) => row.locked_by);
}

test('unlocks the jobs of an instance whose locks are all older than a minute', async () => {
  await addLockedJob('killed', '61 seconds');
  await addLockedJob('running', '5 seconds');
  await unlockAbandonedJobs(database);
  expect(await listLockHolders()).toEqual([null, 'running']);
});

test('keeps the locks of an instance that is running a job', async () => {
  await addLockedJob('running', '61 seconds');
  await addLockedJob('running', '5 seconds');
  await unlockAbandonedJobs(database);
  expect(await listLockHolders()).toEqual(['running', 'running']);
});
