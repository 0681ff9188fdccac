import { min } from 'date-fns';
import type { Updateable } from 'kysely';
import { getManagingPermission } from '../../access/accountRoles.js';
import { assertPermission } from '../../access/roles.js';
import type { RequestContext, UnitContext } from '../../context.js';
import type { People } from '../../database/schema.generated.js';
import { ConflictError, InvalidFieldError } from '../../errors/httpErrors.js';
import { clearStoredResponses } from '../../http/idempotency.js';
import { publishEvents } from '../../live/events.js';
import { revokeAccess } from '../../modules/auth/index.js';
import { advanceWaitingLists, applyPausedStatus, resumeStudents } from '../../modules/enrolments/index.js';
import { applyCredit } from '../../modules/finance/index.js';
import { mergeConversations } from '../../modules/messaging/index.js';
import { releaseReservations } from '../../modules/inventory/index.js';
import { getEditablePerson, recordPersonActivity, type Person } from '../../modules/people/index.js';
import { assertStatementsMergeable } from '../../modules/teacherPay/index.js';
import { renameHolderAccount, restorePersonAccount } from '../../modules/users/index.js';
import { formatAmount } from '../../values/money.js';
import { deleteCollidingMakeUps, findDifferingResults, syncStudentAttendance } from './enrolmentQueries.js';
import { mergeEnrolments } from './enrolmentService.js';
import {
  alignGuardianLinks,
  combineGuardianRows,
  findRepeatedGuardians,
  moveDefaultGuardian,
} from './guardianQueries.js';
import { joinNotes } from './joinNotes.js';
import {
  combinePersonRows,
  deleteOwnReplacements,
  deleteUserRow,
  findAccounts,
  getPersonRow,
  sumUnpaidAmount,
  type PersonRow,
} from './queries.js';
import { moveActivities, moveReferences, moveTaskKeys, type MergePair } from './referenceQueries.js';
import type { Collision, DiscardedValue, MergePreview } from './schemas.js';
import { listDiscardedValues, listMovedRecords } from './summary.js';

function assertMergeable(kept: Person, duplicate: Person): void {
  if (kept.id === duplicate.id) {
    throw new InvalidFieldError('duplicateId', 'invalid', `duplicateId must differ from id ${kept.id}`);
  }
  if (kept.kind !== duplicate.kind) {
    const message = `person ${kept.id} is a ${kept.kind}, and duplicateId ${duplicate.id} is a ${duplicate.kind}`;
    throw new ConflictError('merge_kinds_differ', message);
  }
}

/** A person has one account. The other membership ends, and its login keeps any others. */
async function mergeAccounts(context: UnitContext, people: MergePair): Promise<DiscardedValue[]> {
  const [kept, duplicate] = await findAccounts(context, people);
  // A merge changes what the account can open.
  if (kept) assertPermission(context.actor, getManagingPermission(kept.role));
  if (!kept || !duplicate) return [];
  const users = { keptId: kept.id, duplicateId: duplicate.id };
  await revokeAccess(context, duplicate.id);
  await moveReferences(context, ['user', 'author'], users);
  await moveActivities(context, users);
  await deleteUserRow(context, duplicate.id);
  return listDiscardedValues(['login'], { login: kept.email }, { login: duplicate.email });
}

async function mergeGuardians(context: UnitContext, students: MergePair): Promise<Collision[]> {
  const repeatedGuardians = await findRepeatedGuardians(context, students);
  for (const guardians of repeatedGuardians) {
    await moveDefaultGuardian(context, guardians);
    await alignGuardianLinks(context, 'guardian_id', guardians);
    await mergeConversations(context, guardians);
    await moveReferences(context, ['guardian', 'payer'], guardians);
    await moveActivities(context, guardians);
    await combineGuardianRows(context, guardians);
    await applyCredit(context, [guardians.keptId]);
    await clearStoredResponses(context, [guardians.duplicateId]);
  }
  await alignGuardianLinks(context, 'student_id', students);
  return repeatedGuardians.map(({ fullName }) => ({ kind: 'guardian', name: fullName, count: 1 }));
}

/** The kept person's values win, and the duplicate's fill the empty fields. */
function combineFields(kept: PersonRow, duplicate: PersonRow): Updateable<People> {
  const hasDeparted = ({ archivedAt, status }: PersonRow): boolean =>
    archivedAt !== null || status === 'left';
  const { status, archivedAt } = hasDeparted(kept) && !hasDeparted(duplicate) ? duplicate : kept;
  const names = new Set([...kept.formerNames, ...duplicate.formerNames, duplicate.fullName]);
  return {
    status,
    archivedAt,
    docId: kept.docId ?? duplicate.docId,
    birthDate: kept.birthDate ?? duplicate.birthDate,
    phone: kept.phone ?? duplicate.phone,
    email: kept.email ?? duplicate.email,
    address: kept.address ?? duplicate.address,
    photoKey: kept.photoKey ?? duplicate.photoKey,
    adultReviewOn: kept.adultReviewOn ?? duplicate.adultReviewOn,
    guardianId: kept.guardianId ?? duplicate.guardianId,
    companyPayerId: kept.payerId === kept.id ? duplicate.companyPayerId : kept.companyPayerId,
    notes: joinNotes(kept.notes, duplicate.notes),
    careNote: joinNotes(kept.careNote, duplicate.careNote),
    whatsappOptOut: kept.whatsappOptOut || duplicate.whatsappOptOut,
    formerNames: [...names].filter((name) => name !== kept.fullName),
    mergedIds: [...kept.mergedIds, ...duplicate.mergedIds, duplicate.id],
    createdAt: min([kept.createdAt, duplicate.createdAt]),
  };
}

/** Moves everything of `duplicateId` to the person `id`, deletes the duplicate, and describes what changed. */
export async function mergePeople(
  context: RequestContext,
  id: string,
  duplicateId: string,
): Promise<MergePreview> {
  const person = await getEditablePerson(context, id);
  const duplicatePerson = await getEditablePerson(context, duplicateId);
  assertMergeable(person, duplicatePerson);
  if (person.kind === 'teacher') await assertStatementsMergeable(context, id, duplicateId);
  const people = { keptId: person.id, duplicateId: duplicatePerson.id };

  const discardedLogins = await mergeAccounts(context, people);
  await deleteCollidingMakeUps(context, people);
  const staysActive = person.status === 'active' && !person.archivedAt;
  if (staysActive && duplicatePerson.status === 'paused') await resumeStudents(context, [duplicateId]);
  const collisions = [
    ...(await mergeEnrolments(context, people)),
    ...(await findDifferingResults(context, people)),
    ...(await mergeGuardians(context, people)),
  ];
  const kept = { ...(await getPersonRow(context, id)), name: person.fullName };
  const duplicate = { ...(await getPersonRow(context, duplicateId)), name: duplicatePerson.fullName };
  const fields = combineFields(kept, duplicate);
  const messageCount = await mergeConversations(context, people);
  const rowCountByTable = await moveReferences(context, ['person', 'payer'], people);
  await moveActivities(context, people);
  await moveTaskKeys(context, people);
  await combinePersonRows(context, people, fields);

  await applyPausedStatus(context, [id]);
  await advanceWaitingLists(context);
  await syncStudentAttendance(context, id);
  await deleteOwnReplacements(context, id);
  await applyCredit(context, [id]);
  await renameHolderAccount(context, { personId: id }, person.fullName);
  if (fields.archivedAt) await releaseReservations(context, [id]);
  if (!fields.archivedAt && fields.status !== 'left') await restorePersonAccount(context, id);
  await clearStoredResponses(context, [people.duplicateId]);
  await publishEvents(context, [{ type: 'student', unitId: context.unit.id, studentId: person.id }]);
  await recordPersonActivity(context, 'person_merged', person);

  const fieldValues = listDiscardedValues(
    ['name', 'docId', 'birthDate', 'phone', 'email', 'address'],
    kept,
    duplicate,
  );
  return {
    kept,
    duplicate,
    moved: listMovedRecords({ ...rowCountByTable, conversations: messageCount }),
    discardedValues: [...fieldValues, ...discardedLogins],
    collisions,
    unpaidAmount:
      person.kind === 'student'
        ? formatAmount(await sumUnpaidAmount(context, id), context.unit.currency)
        : null,
  };
}
