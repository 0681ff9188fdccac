import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { matchCurrentHold, selectFreeSeatCount } from '../../../modules/classes/index.js';

export function findPeople({ database, unit }: UnitContext) {
  return database
    .selectFrom('people')
    .select([
      'id',
      'kind',
      'status',
      'fullName',
      'docId',
      'birthDate',
      'phone',
      'email',
      'address',
      'guardianId',
    ])
    .select(sql<boolean>`archived_at is not null`.as('isArchived'))
    .where('unitId', '=', unit.id)
    .where('anonymizedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function findGuardians({ database, unit }: UnitContext) {
  return database
    .selectFrom('guardians')
    .select(['id', 'fullName', 'docId', 'phone', 'email'])
    .where('unitId', '=', unit.id)
    .orderBy('id')
    .execute();
}

export function findGuardianAccounts({ database, unit }: UnitContext) {
  return database
    .selectFrom('users')
    .select('guardianId')
    .where('unitId', '=', unit.id)
    .where('guardianId', 'is not', null)
    .$narrowType<{ guardianId: string }>()
    .execute();
}

/** The paying links come first. */
export function findGuardianLinks({ database, unit }: UnitContext) {
  return database
    .selectFrom('studentGuardians')
    .select(['studentId', 'guardianId'])
    .where('unitId', '=', unit.id)
    .orderBy('pays', 'desc')
    .orderBy('guardianId')
    .execute();
}

export function findClassRosters(context: UnitContext) {
  const { database, unit } = context;
  const selectStudentIds = (condition: string) =>
    sql<string[]>`coalesce(array_agg(student_id::text) filter (where ${sql.raw(condition)}), '{}')`;
  return database
    .selectFrom('classes')
    .leftJoin('enrolments', 'enrolments.classId', 'classes.id')
    .select([
      'classes.id',
      'name',
      'closedAt',
      selectFreeSeatCount(context).as('freeSeatCount'),
      sql<string[]>`array(
        select student_id::text from seat_holds where class_id = classes.id and ${matchCurrentHold(context)})`.as(
        'holdingStudentIds',
      ),
      selectStudentIds(`enrolments.status = 'active'`).as('activeStudentIds'),
      selectStudentIds(`enrolments.status <> 'active'`).as('formerStudentIds'),
    ])
    .where('classes.unitId', '=', unit.id)
    .where('classes.isPrivate', '=', false)
    .groupBy('classes.id')
    .execute();
}

export type ClassRoster = Awaited<ReturnType<typeof findClassRosters>>[number];

/** `amount` and `dueDate` are as imported. An opening balance has one item and one installment. */
export function findOpeningBalances({ database, unit }: UnitContext) {
  return database
    .selectFrom('invoices')
    .innerJoin('invoiceItems', 'invoiceItems.invoiceId', 'invoices.id')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .leftJoin('invoices as renegotiations', 'renegotiations.renegotiatedFromInvoiceId', 'invoices.id')
    .select([
      'invoices.id as invoiceId',
      'invoices.studentId',
      'invoices.payerId',
      'invoiceItems.unitPrice as amount',
      'invoices.openingBalanceDueDate as dueDate',
      'installments.dueDate as currentDueDate',
      sql<string>`case when outstanding then installments.amount - paid_amount else 0 end`.as('unpaidAmount'),
      sql<boolean>`paid_amount > 0`.as('hasPayments'),
      sql<boolean>`cancelled and renegotiations.id is null`.as('isCancelled'),
    ])
    .where('invoices.unitId', '=', unit.id)
    .where('invoices.openingBalanceDueDate', 'is not', null)
    .orderBy('invoices.number')
    .$narrowType<{ dueDate: string }>()
    .execute();
}

export type StoredBalance = Awaited<ReturnType<typeof findOpeningBalances>>[number];
