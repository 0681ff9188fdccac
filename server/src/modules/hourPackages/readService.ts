import Big from 'big.js';
import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { formatAmount } from '../../values/money.js';
import { getPerson } from '../people/index.js';
import {
  findLatestPrice,
  findPackage,
  findPackages,
  findUsualTeacher,
  type PackageRow,
  type PackageSummaryRow,
} from './queries.js';
import type { HourPackage, PackageQuery, PackageSummary, SaleDefaults } from './schemas.js';

export type PackageRecord = PackageRow & PackageSummary;

function getStatus(
  { today }: UnitContext,
  row: PackageSummaryRow,
  remainingMinutes: number,
): PackageSummary['status'] {
  if (row.voidedAt) return 'voided';
  if (remainingMinutes === 0) return 'finished';
  return row.expiresOn && row.expiresOn < today ? 'expired' : 'active';
}

export function toSummary<TRow extends PackageSummaryRow>(
  context: UnitContext,
  row: TRow,
): TRow & PackageSummary {
  const remainingMinutes = row.minutes - row.settledMinutes - row.usedMinutes;
  return {
    ...row,
    remainingMinutes,
    freeMinutes: remainingMinutes - row.bookedMinutes,
    status: getStatus(context, row, remainingMinutes),
  };
}

function listPackageActions({ actor }: UnitContext, record: PackageRecord): HourPackage['allowedActions'] {
  if (record.status === 'voided') return [];
  const isBookable = record.status === 'active' && record.freeMinutes > 0 && !record.hasStudentLeft;
  const managesPackages = hasPermission(actor, 'enrolments.manage');
  const reducesDebts = hasPermission(actor, 'debts.reduce');
  const conditions: [HourPackage['allowedActions'][number], boolean][] = [
    ['book', isBookable && hasPermission(actor, 'privateLessons.manage')],
    ['request', isBookable && hasPermission(actor, 'privateLessons.request')],
    ['edit', managesPackages && record.remainingMinutes > 0],
    ['renew', managesPackages && !record.hasStudentLeft],
    ['settle', reducesDebts && record.remainingMinutes > 0],
    ['undo_settlement', reducesDebts && record.settledMinutes > 0],
    ['void', managesPackages && record.usedMinutes === 0 && record.settledMinutes === 0],
  ];
  return conditions.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
}

/** Throws 404 when the package is outside the actor's scope. */
export async function getPackageRecord(context: UnitContext, id: string): Promise<PackageRecord> {
  const row = await findPackage(context, id);
  if (!row) throw new NotFoundError('hourPackage', id);
  return toSummary(context, row);
}

export async function getUnvoidedPackage(context: UnitContext, id: string): Promise<PackageRecord> {
  const record = await getPackageRecord(context, id);
  if (record.voidedAt) throw new ConflictError('package_voided', `packageId ${id} is voided`);
  return record;
}

export async function getPackage(context: UnitContext, id: string): Promise<HourPackage> {
  const record = await getPackageRecord(context, id);
  const { currency } = context.unit;
  const seesPrice = record.invoice !== null || hasPermission(context.actor, 'invoices.manage');
  return {
    ...record,
    currency,
    price: seesPrice ? formatAmount(record.price, currency) : null,
    allowedActions: listPackageActions(context, record),
  };
}

export async function listPackages(context: UnitContext, query: PackageQuery): Promise<Page<PackageSummary>> {
  const packages = (await findPackages(context, query)).map((row) => toSummary(context, row));
  return toPage(packages, query.limit, ({ sequence }) => [sequence]);
}

export async function getSaleDefaults(
  context: UnitContext,
  studentId: string,
  minutes: number,
): Promise<SaleDefaults> {
  const student = await getPerson(context, studentId, 'student');
  const latest = await findLatestPrice(context, studentId);
  const price = latest && new Big(latest.price).times(minutes).div(latest.minutes);
  return {
    studentName: student.fullName,
    teacher: (await findUsualTeacher(context, studentId)) ?? null,
    price: price ? formatAmount(price, context.unit.currency) : null,
  };
}
