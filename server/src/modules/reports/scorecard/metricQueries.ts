import { sql, type RawBuilder } from 'kysely';
import { matchOverdue } from '../../finance/index.js';
import type { MetricName } from './scorecardSchemas.js';

// The one definition of each metric: a query for its records, which the scorecard sums and the record list shows.
// Each reads the row `periods` of the enclosing query, and has the columns of `selectRecord`.

const RENEWAL_WINDOW = sql`interval '6 months'`;
/** The next enrolment starts within this range of days around the class's last day. */
const EARLIEST_RENEWAL_DAY = sql.lit(-30);
const LATEST_RENEWAL_DAY = sql.lit(120);

type Sql = RawBuilder<unknown>;

interface RecordColumns {
  /** The student, class or lead. */
  entityId: Sql;
  count?: Sql;
  total?: Sql;
  classId?: Sql;
  date?: Sql;
  reason?: Sql;
}

function selectRecord({
  entityId,
  count = sql`1`,
  total = sql`1`,
  classId = sql`null::uuid`,
  date = sql`null::date`,
  reason = sql`null::leaving_reason`,
}: RecordColumns): Sql {
  return sql`${entityId} as entity_id, (${count})::int as count, ${total} as total, ${classId} as class_id,
    ${date} as date, ${reason} as reason`;
}

const enrolmentColumns = { entityId: sql`enrolments.student_id`, classId: sql`enrolments.class_id` };
const isOwnGroupEnrolment = sql`enrolments.unit_id = periods.unit_id and enrolments.voided_at is null
  and enrolments.transferred_to_class_id is null and not classes.is_private`;
const periodStartTime = sql`(periods.start_date::timestamp at time zone periods.time_zone)`;
const periodEndTime = sql`((periods.end_date + 1)::timestamp at time zone periods.time_zone)`;

/** `offset 0` makes this one scan for a hash join, rather than one index lookup for each student. */
const nextEnrolments = sql`
  select student_id, class_id, start_date, end_date from enrolments
  where unit_id = periods.unit_id and voided_at is null
    and start_date > (periods.end_date - ${RENEWAL_WINDOW})::date + ${EARLIEST_RENEWAL_DAY}
  offset 0`;

const renewalRecords = sql`
  select ${selectRecord({ ...enrolmentColumns, count: sql`count(next.student_id) > 0`, date: sql`classes.end_date` })}
  from classes join enrolments on enrolments.class_id = classes.id
  left join (${nextEnrolments}) as next
    on next.student_id = enrolments.student_id and next.class_id <> enrolments.class_id
      and next.start_date - classes.end_date between ${EARLIEST_RENEWAL_DAY} and ${LATEST_RENEWAL_DAY}
      and (next.end_date is null or next.end_date > greatest(next.start_date, classes.end_date))
  where classes.unit_id = periods.unit_id and ${isOwnGroupEnrolment}
    and classes.end_date > (periods.end_date - ${RENEWAL_WINDOW})::date and classes.end_date <= periods.end_date
    and (enrolments.status = 'finished' or enrolments.status = 'active' and classes.end_date < periods.today
      and coalesce(enrolments.end_date, classes.end_date) >= classes.end_date)
  group by enrolments.student_id, enrolments.class_id, classes.end_date`;

const leftRecords = sql`
  select distinct on (enrolments.student_id)
    ${selectRecord({ ...enrolmentColumns, date: sql`enrolments.end_date`, reason: sql`leaving_reason` })}
  from enrolments join classes on classes.id = enrolments.class_id
  where ${isOwnGroupEnrolment} and enrolments.end_date between periods.start_date and periods.end_date
    and (enrolments.status = 'cancelled'
      or enrolments.status = 'active' and enrolments.end_date < least(periods.today, classes.end_date))
  order by enrolments.student_id, leaving_reason is null, enrolments.end_date desc, enrolments.id`;

const seatDate = sql`least(periods.end_date, classes.end_date)`;
/** A finished enrolment ends on the last lesson, which can precede the class's last day. */
const takenSeatCount = sql`(
  select count(*) from enrolments
  where unit_id = classes.unit_id and class_id = classes.id and voided_at is null and start_date <= ${seatDate}
    and (end_date is null or status = 'finished' or end_date > ${seatDate} or end_date = ${seatDate} and status = 'active'))`;

const seatRecords = sql`
  select ${selectRecord({ entityId: sql`classes.id`, count: takenSeatCount, total: sql`capacity` })}
  from classes
  where classes.unit_id = periods.unit_id and not is_private
    and classes.start_date <= periods.end_date and classes.end_date >= periods.start_date`;

const isActiveStudent = sql`people.kind = 'student' and people.status = 'active' and people.archived_at is null`;

/** A status has no history, so a past period takes its students from their enrolments too. */
const periodStudentIds = sql`
  select id from people where unit_id = periods.unit_id and ${isActiveStudent} and created_at < ${periodEndTime}
  union
  select student_id from enrolments
  where periods.end_date < periods.today and unit_id = periods.unit_id and voided_at is null
    and start_date <= periods.end_date and end_date > periods.end_date`;

/** The condition on the UTC date selects installments_paid_late_idx. The other two imply it. */
const overdueStudents = sql`
  select student_id, min(due_date) as due_date from (
    select student_id, due_date from installments
    where unit_id = periods.unit_id and ${matchOverdue(sql`periods.end_date`)}
    union all
    select student_id, due_date from installments
    where unit_id = periods.unit_id and paid_at >= ${periodEndTime} and due_date < periods.end_date
      and (paid_at at time zone 'UTC')::date > due_date
  ) as debts
  group by student_id`;

const overdueRecords = sql`
  select ${selectRecord({ entityId: sql`students.id`, count: sql`due_date is not null`, date: sql`due_date` })}
  from (${periodStudentIds}) as students left join (${overdueStudents}) as debtors on student_id = students.id`;

const leadDate = sql`(created_at at time zone periods.time_zone)::date`;
const conversionRecords = sql`
  select ${selectRecord({ entityId: sql`leads.id`, count: sql`stage = 'won'`, date: leadDate })}
  from leads
  where unit_id = periods.unit_id and created_at >= ${periodStartTime} and created_at < ${periodEndTime}`;

const isUnitTuition = sql`invoices.unit_id = periods.unit_id and kind = 'tuition' and status <> 'cancelled'`;

const uninvoicedEnrolmentIds = sql`
  select id from enrolments
  where unit_id = periods.unit_id and voided_at is null
    and start_date <= periods.end_date and coalesce(end_date, 'infinity') >= periods.start_date
  except
  select enrolment_id from invoices
  where ${isUnitTuition} and coalesce(billed_month, periods.start_date) = periods.start_date`;

const lastAttendedDate = sql`
  select max(lesson_date) as date from attendance
  where student_id = enrolments.student_id and class_id = enrolments.class_id and mark <> 'absent'
    and lesson_status = 'held' and lesson_date between greatest(periods.start_date, enrolments.start_date)
      and least(periods.end_date, enrolments.end_date)`;

const hasUnlinkedTuition = sql`exists (
  select from invoices join installments on invoice_id = invoices.id
  where ${isUnitTuition} and enrolment_id is null and invoices.student_id = enrolments.student_id
    and due_date >= date_trunc('month', enrolments.start_date))`;

const uninvoicedRecords = sql`
  select distinct on (enrolments.student_id) ${selectRecord({ ...enrolmentColumns, date: sql`attended.date` })}
  from enrolments join classes on classes.id = enrolments.class_id, lateral (${lastAttendedDate}) as attended
  where enrolments.id = any(array(${uninvoicedEnrolmentIds})) and transferred_to_class_id is null
    and not classes.is_private and attended.date is not null and not ${hasUnlinkedTuition}
  order by enrolments.student_id, attended.date desc, enrolments.id`;

export const recordsByMetric: Record<MetricName, Sql> = {
  renewal: renewalRecords,
  left: leftRecords,
  seats: seatRecords,
  overdue: overdueRecords,
  conversion: conversionRecords,
  uninvoiced: uninvoicedRecords,
};
