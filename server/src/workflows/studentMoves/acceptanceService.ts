import { createUnitContext, runInUnitsTransaction } from '../../access/unitContext.js';
import type { RequestContext } from '../../context.js';
import { recordActivity } from '../../modules/activity/index.js';
import { getFile } from '../../modules/files/index.js';
import { carryTranscript } from '../../modules/grades/index.js';
import { createNotifications } from '../../modules/notifications/index.js';
import {
  addStudentGuardian,
  createGuardian,
  createPersonRecord,
  findStudentGuardians,
  getEditablePerson,
  restorePersonRecord,
  setPersonPhoto,
  updatePersonRecord,
  type Person,
  type StudentGuardian,
} from '../../modules/people/index.js';
import { copyAccount } from '../../modules/users/index.js';
import { applyStudentDeparture } from '../people/index.js';
import { findMatchingGuardian } from './matchQueries.js';
import { updateMove } from './queries.js';
import type { StudentMoveDetail } from './schemas.js';
import { createSenderContext, getMove, getMoveRow, lockMoveFor, recordMoveActivity } from './service.js';

/** Staff notes and a paying company belong to the sending unit, and are not copied. */
async function copyStudent(context: RequestContext, student: Person): Promise<Person> {
  const { fullName, docId, phone, email, whatsappOptOut, birthDate, address, careNote, photoKey } = student;
  const profile = { fullName, docId, phone, email, whatsappOptOut, birthDate, address, careNote };
  const copy = await createPersonRecord(context, { ...profile, kind: 'student', allowDuplicate: true });
  if (photoKey) await setPersonPhoto(context, copy.id, await getFile(context, photoKey));
  await copyAccount(context, { personId: student.id }, { personId: copy.id });
  return copy;
}

/** The record keeps its own details and account. */
async function reactivateStudent(context: RequestContext, id: string): Promise<Person> {
  const student = await getEditablePerson(context, id, 'student');
  if (student.archivedAt) await restorePersonRecord(context, id);
  return student.status === 'left' ? updatePersonRecord(context, id, { status: 'active' }) : student;
}

/** Only a new record gets the login: an existing one can have other children, whom the sender must not reach. */
async function findOrCopyGuardian(context: RequestContext, guardian: StudentGuardian): Promise<string> {
  const existingGuardian = await findMatchingGuardian(context, guardian);
  if (existingGuardian) return existingGuardian.id;
  const guardianId = await createGuardian(context, guardian);
  await copyAccount(context, { guardianId: guardian.id }, { guardianId });
  return guardianId;
}

async function copyGuardians(
  context: RequestContext,
  guardians: StudentGuardian[],
  studentId: string,
): Promise<void> {
  const linkedIds = new Set((await findStudentGuardians(context, studentId)).map(({ id }) => id));
  for (const guardian of guardians) {
    const guardianId = await findOrCopyGuardian(context, guardian);
    if (linkedIds.has(guardianId)) continue;
    const { relationship, pays } = guardian;
    await addStudentGuardian(context, studentId, { guardianId, relationship, pays });
    linkedIds.add(guardianId);
  }
}

async function applyMove(context: RequestContext, id: string, existingStudentId?: string): Promise<void> {
  const move = await lockMoveFor(context, id, 'accept');
  const senderContext = await createSenderContext(context, move);
  const receiverContext = {
    ...(await createUnitContext(context, move.toUnitId)),
    actor: context.actor,
    isNetworkScope: false,
  };
  const student = await getEditablePerson(senderContext, move.studentId, 'student');
  await applyStudentDeparture(senderContext, student.id, 'moving_away');
  await updatePersonRecord(senderContext, student.id, { status: 'left' });

  const { id: toStudentId, fullName } = existingStudentId
    ? await reactivateStudent(receiverContext, existingStudentId)
    : await copyStudent(receiverContext, student);
  await copyGuardians(receiverContext, await findStudentGuardians(senderContext, student.id), toStudentId);
  await carryTranscript(senderContext, student.id, { unitId: move.toUnitId, studentId: toStudentId });

  await updateMove(context, id, { status: 'accepted', toStudentId });
  // The sending unit notifies, because it is the one that the family has open in the app.
  await createNotifications(senderContext, [
    {
      kind: 'student_moved',
      eventKey: `student_moved:${id}`,
      audience: { studentIds: [student.id] },
      parameters: { toUnitName: move.toUnitName },
      record: { type: 'student_move', id },
    },
  ]);
  await recordMoveActivity(senderContext, 'student_moved_out', move);
  await recordActivity(receiverContext, {
    type: 'student_moved_in',
    parameters: { name: fullName, unit: move.unitName },
    entity: 'person',
    entityId: toStudentId,
    personId: toStudentId,
  });
}

export async function acceptMove(
  context: RequestContext,
  id: string,
  existingStudentId?: string,
): Promise<StudentMoveDetail> {
  const { unitId, toUnitId } = await getMoveRow(context, id);
  await runInUnitsTransaction(context, [unitId, toUnitId], (lockedContext) =>
    applyMove(lockedContext, id, existingStudentId),
  );
  return getMove(context, id);
}
