import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createTestMaterials, postMaterialTransaction } from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const COPY_COUNT = 12;
const DELAY_STEP_MS = 3;

test('an enrolment with a book and a concurrent withdrawal of that copy: one succeeds, one gets 409', async () => {
  const { admin, unit } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { autoCollect: true });
  const { id: classId } = await createTestClass(admin, { tuitionAmount: '1800', capacity: COPY_COUNT });
  const { id: otherStudentId } = await createTestStudent(admin);
  const copies = await createTestMaterials(admin, { quantity: COPY_COUNT });

  for (const [index, copy] of copies.entries()) {
    const { id: studentId } = await createTestStudent(admin);
    const responses = await Promise.all([
      admin.post('/enrolments', { classId, studentId, materialIds: [copy.id] }),
      // Each round starts the withdrawal at a later point of the enrolment's transaction.
      setTimeout(index * DELAY_STEP_MS).then(() =>
        postMaterialTransaction(admin, copy.id, 'withdraw', { studentId: otherStudentId }),
      ),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  }
});
