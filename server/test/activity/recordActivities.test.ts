import { expect, test } from 'vitest';
import { recordActivities } from '../../src/modules/activity/service.js';
import { createTestSchool } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('recordActivities stores more values than one statement takes parameters', async () => {
  const { admin, unit } = await createTestSchool(server);
  const activity = {
    unitId: unit.id,
    type: 'students_imported',
    parameters: { count: 1 },
    entity: 'unit',
    entityId: unit.id,
  };
  await recordActivities(await admin.createContext(), Array(10_000).fill(activity));
  const rows = await server.database
    .selectFrom('activities')
    .select('id')
    .where('actorUserId', '=', admin.user.id)
    .execute();
  expect(rows).toHaveLength(10_000);
});
