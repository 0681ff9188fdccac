import { createAllUnitContexts, createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { addCalendarDays, formatDate } from '../../values/dates.js';
import { raiseTasks, resolveTask, type NewTask } from '../tasks/index.js';
import { formatHours } from './events.js';
import { findPackagesToRenew, updatePackageRows } from './queries.js';
import { toSummary } from './readService.js';
import type { PackageSummary } from './schemas.js';

const RENEWAL_MINUTES = 120;
const RENEWAL_DAY_COUNT = 14;

function getRenewalLimits({ today }: UnitContext): { minutes: number; expiryDate: string } {
  return { minutes: RENEWAL_MINUTES, expiryDate: addCalendarDays(today, RENEWAL_DAY_COUNT) };
}

function getTaskKey(studentId: string): string {
  return `renew_hours:${studentId}`;
}

export function isDueForRenewal(
  context: UnitContext,
  { expiresOn, usedMinutes, remainingMinutes }: PackageSummary,
): boolean {
  const { minutes, expiryDate } = getRenewalLimits(context);
  return (usedMinutes > 0 && remainingMinutes <= minutes) || (expiresOn !== null && expiresOn <= expiryDate);
}

export function resolveRenewalTask(context: UnitContext, studentId: string): Promise<void> {
  return resolveTask(context, getTaskKey(studentId));
}

function buildRenewalTask(context: UnitContext, summary: PackageSummary): NewTask {
  const { language } = context.unit;
  const { studentId, studentName, teacherName, expiresOn } = summary;
  const t = getTranslator(language, 'hourPackages', 'renewalTask');
  const values = { duration: formatHours(context, summary.remainingMinutes), teacherName };
  return {
    title: t('title', { studentName }),
    note: expiresOn
      ? t('noteWithExpiry', { ...values, date: formatDate(expiresOn, language) })
      : t('note', values),
    studentId,
    deduplicationKey: getTaskKey(studentId),
  };
}

async function raiseRenewalTasks(context: UnitContext): Promise<void> {
  const rows = await findPackagesToRenew(context, getRenewalLimits(context));
  if (rows.length === 0) return;
  await raiseTasks(
    context,
    rows.map((row) => buildRenewalTask(context, toSummary(context, row))),
  );
  await updatePackageRows(
    context,
    rows.map(({ id }) => id),
    { isRenewalRaised: true },
  );
}

export async function checkUnitRenewals(context: Context, { unitId }: { unitId: string }): Promise<void> {
  await runInTransaction(await createUnitContext(context, unitId), raiseRenewalTasks);
}

/** One unit's failure does not stop the others. The next run retries it. */
export async function checkAllRenewals(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await runInTransaction(unitContext, raiseRenewalTasks).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'raiseRenewalTasks failed');
    });
  }
}
