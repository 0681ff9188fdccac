import { describe, expect, test } from 'vitest';
import { createTestEnrolment } from '../factories/classes.js';
import { commitTestImport, createCsvFile } from '../factories/imports.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { APRIL, createPauseFixture } from './pauseFixture.js';

const server = await startTestServer();
const FIFTH_TO_SEVENTH_LESSON = { startDate: '2027-02-15', endDate: '2027-02-22' };

async function createMissedLessons(mark: string | null) {
  const fixture = await createPauseFixture(server);
  await fixture.holdLessons(['present', 'present', 'present', 'present', mark, mark, mark]);
  return { ...fixture, pause: await fixture.createPause(FIFTH_TO_SEVENTH_LESSON) };
}

describe('a pause', () => {
  test.each([null, 'absent'])('of 3 lessons marked %s, after 4 of 4, leaves 100 percent', async (mark) => {
    const { getResult } = await createMissedLessons(mark);
    expect(await getResult()).toMatchObject({ heldCount: 4, attendancePct: 100 });
  });

  test('takes its lessons off the at-risk list', async () => {
    const { admin } = await createMissedLessons('absent');
    expect((await readBody(admin.get('/reports/at-risk'))).items).toEqual([]);
  });

  test('counts its marks again when it is undone', async () => {
    const { admin, pause, getResult } = await createMissedLessons('absent');
    await readBody(admin.delete(`/pauses/${pause.id}`));
    expect((await getResult()).attendancePct).toBe(57.1);
  });

  test('takes the student off the rosters from its first day to its last', async () => {
    const { isOnRoster } = await createMissedLessons('absent');
    const dates = ['2027-02-10', '2027-02-15', '2027-02-22', '2027-02-24'];
    expect(await Promise.all(dates.map(isOnRoster))).toEqual([true, false, false, true]);
  });

  test('keeps the seat', async () => {
    const { admin, lessons, createPause } = await createPauseFixture(server);
    await createPause({ startDate: '2027-03-01' });
    const response = await admin.patch(`/classes/${lessons[0].classId}`, { capacity: 1 });
    expect(response.body).toMatchObject({ code: 'capacity_below_enrolments' });
  });

  test('that overlaps another returns 409 pause_overlaps', async () => {
    const { admin, path, createPause } = await createPauseFixture(server);
    await createPause(APRIL);
    const response = await admin.post(`${path}/pauses`, { startDate: APRIL.endDate, billing: 'keep' });
    expect(response.body).toMatchObject({ code: 'pause_overlaps' });
  });

  test.each([
    { startDate: '2027-04-02', endDate: '2027-04-01' },
    { startDate: '2027-07-01' },
    { startDate: '2027-04-01', endDate: '2037-04-01' },
  ])('from $startDate to $endDate returns 400', async (dates) => {
    const { admin, path } = await createPauseFixture(server);
    expect((await admin.post(`${path}/pauses`, { ...dates, billing: 'keep' })).status).toBe(400);
  });
});

describe('the status paused', () => {
  async function createPausedStudent() {
    const fixture = await createPauseFixture(server);
    const personPath = `/people/${fixture.ana.id}`;
    await readBody(fixture.admin.patch(personPath, { status: 'paused', docId: '111' }));
    return { ...fixture, personPath };
  }

  test('is an open pause from today that keeps billing', async () => {
    const { listPauses } = await createPausedStudent();
    expect(await listPauses()).toMatchObject([{ startDate: '2027-03-10', endDate: null, billing: 'keep' }]);
  });

  test('pauses a new enrolment too', async () => {
    const { admin, ana } = await createPausedStudent();
    expect((await createTestEnrolment(admin, { studentId: ana.id })).pauses).toHaveLength(1);
  });

  test('ends an earlier open pause yesterday when it becomes active', async () => {
    const { admin, ana, createPause, listPauses } = await createPauseFixture(server);
    await createPause({ startDate: '2027-03-01' });
    for (const status of ['paused', 'active']) await readBody(admin.patch(`/people/${ana.id}`, { status }));
    expect(await listPauses()).toMatchObject([{ startDate: '2027-03-01', endDate: '2027-03-09' }]);
  });

  test('becomes active when the end of its pause is set', async () => {
    const { admin, personPath, listPauses } = await createPausedStudent();
    const [{ id }] = await listPauses();
    await readBody(admin.patch(`/pauses/${id}`, { endDate: '2027-03-31' }));
    expect((await readBody(admin.get(personPath))).status).toBe('active');
  });

  test('follows an import in both directions', async () => {
    const { admin, isOnRoster } = await createPausedStudent();
    const rosterStates = [];
    for (const status of ['Active', 'Paused']) {
      const file = createCsvFile('Name,CPF,Status', `Ana Ribeiro,111,${status}`);
      await commitTestImport(admin, file, { acceptChanges: true });
      rosterStates.push(await isOnRoster('2027-03-10'));
    }
    expect(rosterStates).toEqual([true, false]);
  });
});
