import { sql } from 'kysely';
import { miscountedLessons } from '../attendance/miscountedLessons.js';
import { findTablesContaining } from '../support/findTablesContaining.js';

/** Each query selects the `unit_id` of the rows that break a rule. */
const violationQueries = {
  'an archived or departed student has a seat': sql`
    select people.unit_id from people join enrolments on student_id = people.id
    where enrolments.status = 'active' and (archived_at is not null or people.status = 'left')
      and enrolments.id not in (select enrolment_id from hour_packages)`,
  'an archived or departed student has an upcoming private lesson': sql`
    select people.unit_id from people join hour_packages on student_id = people.id
    join lessons on class_id = hour_packages.id and lessons.status = 'scheduled' and date > '2027-03-10'
    where archived_at is not null or people.status = 'left'`,
  'a package has more lessons than hours': sql`
    select unit_id from hour_packages where minutes - settled_minutes < (
      select sum(minutes) from lessons
      where class_id = hour_packages.id and (status <> 'cancelled' or is_late_cancellation))`,
  'an anonymized person is not archived': sql`
    select unit_id from people where anonymized_at is not null and archived_at is null`,
  'a guardian outlives the anonymization of every student': sql`
    select unit_id from guardians
    where (select bool_and(anonymized_at is not null) from people where unit_id = guardians.unit_id and kind = 'student')`,
  'a class exceeds its capacity': sql`
    select unit_id from classes
    where capacity < (select count(*) from enrolments where class_id = classes.id and status = 'active')
      + (select count(*) from seat_holds where class_id = classes.id and status = 'held')`,
  'a closed class has an active enrolment': sql`
    select classes.unit_id from classes join enrolments on class_id = classes.id
    where closed_at is not null and status = 'active'`,
  "a lesson's stored counts differ from its marks": miscountedLessons,
  'a lesson is scheduled on a holiday': sql`
    select unit_id from lessons join holidays using (unit_id)
    where status = 'scheduled' and date between start_date and end_date`,
  'an archived room has a scheduled lesson': sql`
    select lessons.unit_id from lessons join classes on classes.id = class_id
    join rooms on rooms.id = coalesce(lessons.room_id, classes.room_id)
    where is_archived and lessons.status = 'scheduled' and date > '2027-03-10'`,
  'an amount in JPY has decimals': sql`
    select unit_id from (select unit_id, amount from installments union select unit_id, amount from expenses
      union select unit_id, amount from receipts union select unit_id, tuition_amount from classes) as amounts
    where amount <> round(amount) and unit_id in (select id from units where currency = 'JPY')`,
  'an installment is overpaid': sql`
    select unit_id from installments
    where amount < (select sum(amount - late_fee_amount) from payments where installment_id = installments.id)`,
  'a receipt gives out more than it received': sql`
    select unit_id from receipts join receipt_balances on receipt_id = id where credit_amount < 0`,
  'a payer has both credit and an unpaid installment': sql`
    select unit_id from installments join receipt_balances using (payer_id) where outstanding and credit_amount > 0`,
  'a pay statement differs from its expense': sql`
    select unit_id from statements
    where kind = 'pay' and total <> coalesce((select amount from expenses where statement_id = statements.id), 0)`,
  'a royalty statement differs from its debit': sql`
    select unit_id from statements
    where kind = 'royalty' and total <> coalesce((select -amount from credit_transactions where statement_id = statements.id), 0)`,
  'a royalty statement has another minimum than its terms': sql`
    select unit_id from statement_lines join royalty_terms using (unit_id)
    where type = 'minimum' and start_month = to_char(date, 'YYYY-MM') and quantity <> minimum_amount`,
  'a credit balance differs from its ledger': sql`
    select id as unit_id from units
    where credit_balance <> (select coalesce(sum(amount), 0) from credit_transactions where unit_id = units.id)`,
  'a copy is withdrawn twice': sql`
    select unit_id from material_transactions group by unit_id, material_id
    having count(*) filter (where type = 'withdraw') > count(*) filter (where type = 'return') + 1`,
  'a job has failed': sql`
    select (payload ->> 'unitId')::uuid as unit_id from graphile_worker._private_jobs where last_error is not null`,
};

async function findRemainingNames({ server, student }) {
  const person = await server.database
    .selectFrom('people')
    .select('anonymizedAt')
    .where('id', '=', student.id)
    .executeTakeFirst();
  const tables = person?.anonymizedAt ? await findTablesContaining(server, student.fullName) : [];
  return tables.map((table) => `${table} has the name of an anonymized person`);
}

/** Describes each rule that the fixture's unit breaks. */
export async function findViolations(fixture) {
  const violations = await findRemainingNames(fixture);
  for (const [description, query] of Object.entries(violationQueries)) {
    const unitQuery = sql`select from (${query}) as violations where unit_id = ${fixture.unitId}`;
    if ((await unitQuery.execute(fixture.server.database)).rows.length > 0) violations.push(description);
  }
  return violations;
}
