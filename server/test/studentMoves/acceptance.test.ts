import { describe, expect, test } from 'vitest';
import { createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { uploadTestFile } from '../factories/documents.js';
import { createTestInvoice } from '../factories/finance.js';
import { createScoredAssessment } from '../factories/grades.js';
import { createTestHeldMaterial } from '../factories/inventory.js';
import { listTestNotifications } from '../factories/notifications.js';
import { createTestStudent, testPhoto } from '../factories/people.js';
import { addTestWaitingStudent, createFullClass, getHoldStatus } from '../factories/seatHolds.js';
import { createMoveParties, moveTestStudent, requestTestMove } from '../factories/studentMoves.js';
import { loginAsRole, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function setUpMove() {
  const parties = await createMoveParties(server);
  const { sender, receiver, student } = parties;
  return { ...parties, moveStudent: (id = student.id) => moveTestStudent(sender, receiver, id) };
}

async function listItems(user, path: string) {
  return (await readBody(user.get(path))).items;
}

describe('the receiving unit', () => {
  test('gets the profile and the paying guardian, without staff notes', async () => {
    const { moveStudent } = await setUpMove();
    expect(await moveStudent()).toMatchObject({
      fullName: 'Ana Ribeiro',
      birthDate: '2015-05-04',
      careNote: 'Peanut allergy',
      guardianName: 'Paula Ribeiro',
      status: 'active',
      notes: null,
    });
  });

  test('gets a photo that outlives the sender’s', async () => {
    const { sender, receiver, student, moveStudent } = await setUpMove();
    await readBody(uploadTestFile(sender, `/people/${student.id}/photo`, testPhoto));
    const { id } = await moveStudent();
    await readBody(sender.delete(`/people/${student.id}/photo`));
    expect(await readBody(receiver.get(`/people/${id}/photo`).responseType('blob'))).toEqual(
      testPhoto.content,
    );
  });

  test('gets no invoice', async () => {
    const { sender, receiver, student, moveStudent } = await setUpMove();
    await createTestInvoice(sender, student.id);
    await moveStudent();
    expect(await listItems(receiver, '/invoices')).toEqual([]);
  });

  test('gets one guardian for two siblings who move', async () => {
    const { sender, student, moveStudent } = await setUpMove();
    const sibling = await createTestStudent(sender, { fullName: 'Leo Ribeiro', siblingId: student.id });
    const { guardianId } = await moveStudent();
    expect(await moveStudent(sibling.id)).toMatchObject({ guardianId });
  });

  test('is offered its student with the same name and birth date', async () => {
    const { sender, receiver, student } = await setUpMove();
    const { id: expectedId } = await createTestStudent(receiver, { birthDate: student.birthDate });
    const { id } = await requestTestMove(sender, student.id, receiver.user.unitId);
    expect((await readBody(receiver.get(`/student-moves/${id}`))).review.existingStudent.id).toBe(expectedId);
  });

  test('cannot name another unit’s student as existingStudentId', async () => {
    const { sender, receiver, student } = await setUpMove();
    const { id } = await requestTestMove(sender, student.id, receiver.user.unitId);
    const response = await receiver.post(`/student-moves/${id}/accept`, { existingStudentId: student.id });
    expect(response.status).toBe(404);
  });
});

describe('the sending unit', () => {
  test('ends the enrolment today, as moving away', async () => {
    const { sender, student, moveStudent } = await setUpMove();
    const { id } = await createTestEnrolment(sender, { studentId: student.id });
    await moveStudent();
    expect(await readBody(sender.get(`/enrolments/${id}`))).toMatchObject({
      status: 'cancelled',
      endDate: '2027-03-10',
      leavingReason: 'moving_away',
    });
  });

  test('keeps the debt', async () => {
    const { sender, student, moveStudent } = await setUpMove();
    const { id, total } = await createTestInvoice(sender, student.id);
    await moveStudent();
    expect(await readBody(sender.get(`/invoices/${id}`))).toMatchObject({ status: 'open', total });
  });

  test('takes the student off its waiting lists', async () => {
    const { sender, student, moveStudent } = await setUpMove();
    const hold = await addTestWaitingStudent(sender, (await createFullClass(sender)).classId, student.id);
    await moveStudent();
    expect(await getHoldStatus(sender, hold)).toBe('withdrawn');
  });

  test('releases the reserved copy', async () => {
    const { sender, student, moveStudent } = await setUpMove();
    const { id } = await createTestHeldMaterial(sender, student.id, 'reserve');
    await moveStudent();
    expect(await readBody(sender.get(`/materials/${id}`))).toMatchObject({ status: 'available' });
  });

  test('keeps a sibling, with the guardian', async () => {
    const { sender, student, moveStudent } = await setUpMove();
    const { id } = await createTestStudent(sender, { fullName: 'Leo Ribeiro', siblingId: student.id });
    await moveStudent();
    expect(await readBody(sender.get(`/people/${id}`))).toMatchObject({
      status: 'active',
      guardianId: student.guardianId,
    });
  });
});

describe('the transcript', () => {
  async function setUpGradedMove() {
    const setup = await setUpMove();
    const { sender, student } = setup;
    const enrolment = await createTestEnrolment(sender, { studentId: student.id, startDate: '2027-03-01' });
    await markTestLesson(sender, enrolment, '2027-03-08');
    await createScoredAssessment(sender, enrolment.classId, { [student.id]: 8 });
    return { ...setup, movedStudent: await setup.moveStudent() };
  }

  test('is carried with its figures and the unit’s name', async () => {
    const { receiver, movedStudent } = await setUpGradedMove();
    expect(await readBody(receiver.get(`/students/${movedStudent.id}/transcript`))).toMatchObject({
      averageGrade: 8,
      attendancePct: 100,
      items: [{ unitName: 'Pinheiros', finalGrade: 8, attendedCount: 1, heldCount: 1 }],
    });
  });

  test('is measured against the sending unit’s pass marks', async () => {
    const { receiver, student, movedStudent } = await setUpGradedMove();
    await updateTestSettings(server, student.unitId, { passingGrade: 5, minimumAttendancePct: 60 });
    expect(await listItems(receiver, `/students/${movedStudent.id}/transcript`)).toMatchObject([
      { passingGrade: 5, minimumAttendancePct: 60 },
    ]);
  });

  test('has each class once after a return to the first record', async () => {
    const { sender, receiver, student, movedStudent } = await setUpGradedMove();
    await moveTestStudent(receiver, sender, movedStudent.id, { existingStudentId: student.id });
    expect(await listItems(sender, `/students/${student.id}/transcript`)).toMatchObject([{ unitName: null }]);
  });
});

describe('a guardian’s login', () => {
  async function setUpGuardian(isEmailVerified: boolean) {
    const setup = await setUpMove();
    const { unitId, guardianId } = setup.student;
    const { user } = await loginAsRole(server, unitId, 'guardian', { guardianId, isEmailVerified });
    const listAccounts = () =>
      server.database
        .selectFrom('users')
        .select(['unitId', 'loginId', 'active'])
        .where('email', '=', user.email)
        .orderBy((row) => row('unitId', '<>', unitId))
        .execute();
    return { ...setup, loginId: user.loginId, listAccounts };
  }

  test('gains a membership and keeps the old one', async () => {
    const { sender, receiver, loginId, moveStudent, listAccounts } = await setUpGuardian(true);
    await moveStudent();
    expect(await listAccounts()).toEqual([
      { unitId: sender.user.unitId, loginId, active: true },
      { unitId: receiver.user.unitId, loginId, active: true },
    ]);
  });

  test('gets an invitation when it is unverified', async () => {
    const { loginId, moveStudent, listAccounts } = await setUpGuardian(false);
    await moveStudent();
    expect(await listAccounts()).toMatchObject([{ loginId }, { loginId: null }]);
  });

  test('is not attached to a guardian whom the receiving unit already has', async () => {
    const { sender, receiver, student, moveStudent, listAccounts } = await setUpGuardian(true);
    const guardian = { fullName: 'Paula Ribeiro', phone: '11988880001' };
    await readBody(sender.patch(`/guardians/${student.guardianId}`, guardian));
    await createTestStudent(receiver, { fullName: 'Leo Ribeiro', guardian });
    await moveStudent();
    expect(await listAccounts()).toHaveLength(1);
  });
});

test('the family is notified of an accepted move', async () => {
  const { student, moveStudent } = await setUpMove();
  const guardian = await loginAsRole(server, student.unitId, 'guardian', { guardianId: student.guardianId });
  await moveStudent();
  expect(await listTestNotifications(guardian)).toMatchObject([
    { kind: 'student_moved', title: expect.stringMatching(/^Ana.* moved to Santos$/) },
  ]);
});
