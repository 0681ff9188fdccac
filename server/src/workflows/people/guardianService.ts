import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { eraseDeletedRecords, recordActivity, type Activity } from '../../modules/activity/index.js';
import { revokeAccess } from '../../modules/auth/index.js';
import { moveOpenInvoices } from '../../modules/finance/index.js';
import {
  addStudentGuardian,
  deleteGuardianRow,
  getEditablePerson,
  getGuardian,
  getPerson,
  recordPersonActivity,
  unlinkGuardian,
  updateGuardianLink,
  updateGuardianRecord,
  type AddGuardianInput,
  type GuardianRecord,
  type Person,
  type StudentGuardian,
  type UpdateGuardianInput,
  type UpdateGuardianLinkInput,
} from '../../modules/people/index.js';
import { renameHolderAccount } from '../../modules/users/index.js';

interface FamilyChange {
  studentId: string;
  activityType: Activity['type'];
  moveOpenInvoices?: boolean;
}

/** Moves the open invoices when an edit of the student changed the default payer. */
export async function applyPayerChange(
  context: UnitContext,
  { payerId: previousPayerId }: Person,
  { id: studentId, payerId }: Person,
): Promise<void> {
  if (!payerId || !previousPayerId || payerId === previousPayerId) return;
  await moveOpenInvoices(context, { studentId, previousPayerId, payerId });
}

/** Runs `changeLinks`, which may give the student another payer, and records it. */
async function applyFamilyChange<TResult>(
  context: UnitContext,
  change: FamilyChange,
  changeLinks: () => Promise<TResult>,
): Promise<TResult> {
  const student = await getEditablePerson(context, change.studentId, 'student');
  const result = await changeLinks();
  if (change.moveOpenInvoices !== false) {
    await applyPayerChange(context, student, await getPerson(context, student.id));
  }
  await recordPersonActivity(context, change.activityType, student);
  return result;
}

export function addGuardian(
  context: UnitContext,
  studentId: string,
  input: AddGuardianInput,
): Promise<StudentGuardian> {
  const activityType = input.replacesGuardianId ? 'guardian_replaced' : 'guardian_added';
  return applyFamilyChange(context, { ...input, studentId, activityType }, () =>
    addStudentGuardian(context, studentId, input),
  );
}

export function updateStudentGuardian(
  context: UnitContext,
  studentId: string,
  guardianId: string,
  input: UpdateGuardianLinkInput,
): Promise<StudentGuardian> {
  return applyFamilyChange(context, { ...input, studentId, activityType: 'guardian_link_updated' }, () =>
    updateGuardianLink(context, studentId, guardianId, input),
  );
}

export function removeGuardian(
  context: UnitContext,
  studentId: string,
  guardianId: string,
  options: Pick<FamilyChange, 'moveOpenInvoices'> = {},
): Promise<void> {
  return applyFamilyChange(context, { ...options, studentId, activityType: 'guardian_removed' }, () =>
    unlinkGuardian(context, studentId, guardianId),
  );
}

export async function updateGuardian(
  context: UnitContext,
  id: string,
  input: UpdateGuardianInput,
): Promise<GuardianRecord> {
  const guardian = await updateGuardianRecord(context, id, input);
  if (input.fullName) await renameHolderAccount(context, { guardianId: id }, guardian.fullName);
  return guardian;
}

/** Deletes the guardian with the account and the links. One whom a money record names can only be anonymized. */
export async function deleteGuardian(context: UnitContext, id: string): Promise<void> {
  const { fullName, account, students } = await getGuardian(context, id);
  for (const student of students) await unlinkGuardian(context, student.id, id);
  if (account) await revokeAccess(context, account.id);
  if (!(await deleteGuardianRow(context, id))) {
    throw new ConflictError('guardian_has_records', `guardian ${id} has invoices or receipts`, {
      name: fullName,
    });
  }
  await eraseDeletedRecords(context, account ? [id, account.id] : [id]);
  await recordActivity(context, {
    type: 'guardian_deleted',
    parameters: {},
    entity: 'guardian',
    entityId: id,
  });
}
