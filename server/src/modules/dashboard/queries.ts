import { sql } from 'kysely';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { attendedSum, calculateAttendancePct, heldSum, selectLessonCounts } from '../attendance/index.js';
import { matchOverdue, selectUnpaidAmount } from '../finance/index.js';
import { selectScopedUnits, toMonthStart } from '../reports/index.js';

const ATTENDANCE_DAY_COUNT = 30;

export interface UnitMetricsRow {
  id: string;
  name: string;
  currency: string;
  revenue: string;
  previousRevenue: string;
  dailyRevenues: { day: number; amount: string }[];
  overdueAmount: string;
  overdueStudentCount: number;
  overduePct: number | null;
  activeStudentCount: number;
  newStudentCount: number;
}

const monthStart = toMonthStart('units.today');
const isActiveStudent = sql`people.kind = 'student' and people.status = 'active' and people.archived_at is null`;

/** One row per unit in scope, each by its own month and date, from the highest revenue. */
export async function findUnitMetrics(context: RequestContext) {
  const { rows } = await sql<UnitMetricsRow>`
    select units.id, units.name, units.currency, revenue.*, previous.*, overdue.*, students.*,
      round(100.0 * overdue.active_count / nullif(students.active_student_count, 0), 1)::float8 as overdue_pct
    from ${selectScopedUnits(context).as('units')},
    lateral (
      select coalesce(sum(amount), 0) as revenue,
        coalesce(json_agg(json_build_object('day', extract(day from date), 'amount', amount::text)), '[]')
          as daily_revenues
      from (
        select date, sum(amount) as amount from revenue_entries
        where unit_id = units.id and date between ${monthStart} and units.today
        group by date
      ) as days
    ) as revenue,
    lateral (
      select coalesce(sum(amount), 0) as previous_revenue from revenue_entries
      where unit_id = units.id and date
        between (${monthStart} - interval '1 month')::date and (units.today - interval '1 month')::date
    ) as previous,
    lateral (
      select coalesce(sum(amount), 0) as overdue_amount, count(*)::int as overdue_student_count,
        count(*) filter (
          where exists (select from people where unit_id = units.id and id = student_id and ${isActiveStudent})
        ) as active_count
      from (
        select student_id, sum(${selectUnpaidAmount()}) as amount from installments
        where unit_id = units.id and ${matchOverdue(sql`units.today`)}
        group by student_id
      ) as debts
    ) as overdue,
    lateral (
      select count(*)::int as active_student_count,
        (count(*) filter (
          where created_at >= (select ${monthStart}::timestamp at time zone units.time_zone)
        ))::int as new_student_count
      from people where unit_id = units.id and ${isActiveStudent}
    ) as students
    order by revenue.revenue desc, units.name
  `.execute(context.database);
  return rows;
}

/** Each unit's attendance over its last 30 days, with the percentage pooled over all of them. */
export function findRecentAttendance(context: RequestContext) {
  const counts = selectLessonCounts(context)
    .select([attendedSum.as('attendedCount'), heldSum.as('heldCount')])
    .where(sql<boolean>`attendance_counts.unit_id = units.id`)
    .where(
      sql<boolean>`lesson_date > units.today - ${sql.lit(ATTENDANCE_DAY_COUNT)} and lesson_date <= units.today`,
    );
  return context.database
    .selectFrom(selectScopedUnits(context).as('units'))
    .crossJoinLateral(counts.as('counts'))
    .select([
      'units.id',
      calculateAttendancePct(sql`attended_count`, sql`held_count`).as('attendancePct'),
      calculateAttendancePct(sql`sum(attended_count) over ()`, sql`sum(held_count) over ()`).as('pooledPct'),
    ])
    .execute();
}

export function findSetupProgress(context: RequestContext) {
  const checkExists = (table: string, condition = sql`true`) =>
    sql<boolean>`exists (select from ${sql.table(table)} where ${matchUnitScope(context, 'unitId')} and ${condition})`;
  return context.database
    .selectNoFrom([
      checkExists('people', sql`kind = 'teacher'`).as('hasTeacher'),
      checkExists('people', sql`kind = 'student'`).as('hasStudent'),
      checkExists('classes').as('hasClass'),
      checkExists('settings', sql`auto_collect`).as('hasAutoCollect'),
      checkExists('paymentDetails', sql`coalesce(pix_key, transfer_instructions) is not null`).as(
        'hasTransferDetails',
      ),
      checkExists('users', sql`role = 'admin'`).as('hasAdmin'),
      sql<boolean>`exists (select from catalogue_items)`.as('hasCatalogueItem'),
      sql<boolean>`${checkExists('enrolments')} or ${checkExists('invoices')}`.as('isInUse'),
    ])
    .executeTakeFirstOrThrow();
}
