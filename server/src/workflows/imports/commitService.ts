import type { RequestContext } from '../../context.js';
import { recordActivity } from '../../modules/activity/index.js';
import { renameHolderAccounts } from '../../modules/auth/index.js';
import { raiseReassignmentTasks } from '../../modules/classes/index.js';
import {
  applyPausedStatus,
  cancelEnrolmentsInBulk,
  createEnrolmentsInBulk,
  resumeStudents,
} from '../../modules/enrolments/index.js';
import { releaseReservations } from '../../modules/inventory/index.js';
import { cancelOpeningBalanceInvoices, createOpeningBalanceInvoices } from '../../modules/finance/index.js';
import { releaseStudentPackages } from '../../modules/hourPackages/index.js';
import { linkGuardiansInBulk, savePeopleInBulk, type PersonDetails } from '../../modules/people/index.js';
import { disablePersonAccount } from '../../modules/users/index.js';
import type { PlannedRecords } from './planning/ImportPlan.js';
import { findActiveAccountHolders } from './queries.js';
import type { ImportSummary } from './schemas.js';

function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** As when staff set the status by hand: a student loses the seats, and a teacher the account. */
async function applyDepartures(context: RequestContext, people: PersonDetails[]): Promise<void> {
  if (people.length === 0) return;
  const studentIds = getIds(people.filter(({ kind }) => kind === 'student'));
  await cancelEnrolmentsInBulk(context, studentIds);
  await releaseReservations(context, studentIds);
  await releaseStudentPackages(context, studentIds);
  const teachers = people.filter(({ kind }) => kind === 'teacher');
  await raiseReassignmentTasks(context, teachers);
  for (const { personId } of await findActiveAccountHolders(context, getIds(teachers))) {
    await disablePersonAccount(context, personId);
  }
}

async function recordImportActivities(context: RequestContext, summary: ImportSummary): Promise<void> {
  const { newCount, newTeacherCount, updatedCount } = summary;
  const subject = { entity: 'unit', entityId: context.unit.id } as const;
  const newStudentCount = newCount - newTeacherCount;
  if (newStudentCount > 0 || newTeacherCount + updatedCount === 0) {
    await recordActivity(context, {
      ...subject,
      type: 'students_imported',
      parameters: { count: newStudentCount },
    });
  }
  if (newTeacherCount > 0) {
    await recordActivity(context, {
      ...subject,
      type: 'teachers_imported',
      parameters: { count: newTeacherCount },
    });
  }
  if (updatedCount > 0) {
    await recordActivity(context, {
      ...subject,
      type: 'changes_imported',
      parameters: { count: updatedCount },
    });
  }
}

export async function writePlannedRecords(
  context: RequestContext,
  records: PlannedRecords,
  summary: ImportSummary,
): Promise<void> {
  await savePeopleInBulk(
    context,
    [...records.newPeople, ...records.updatedPeople],
    [...records.newGuardians, ...records.updatedGuardians],
  );
  await linkGuardiansInBulk(context, records.guardianLinks);
  await renameHolderAccounts(context, [...records.updatedPeople, ...records.updatedGuardians]);
  await applyDepartures(context, records.departedPeople);
  await applyPausedStatus(context, getIds(records.updatedPeople));
  await resumeStudents(context, getIds(records.resumedPeople));
  if (records.enrolments.length > 0) await createEnrolmentsInBulk(context, records.enrolments);
  await cancelOpeningBalanceInvoices(
    context,
    records.cancelledBalances.map(({ invoiceId }) => invoiceId),
  );
  await createOpeningBalanceInvoices(context, records.newBalances);
  await recordImportActivities(context, summary);
}
