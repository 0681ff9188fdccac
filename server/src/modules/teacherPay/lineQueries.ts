import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../context.js';
import { getNextMonthStart } from '../../values/dates.js';
import { isChargedAbsence } from '../classes/index.js';
import type { StatementLine } from '../statements/index.js';
import { isLessonPayable, lessonHourlyRate } from './lessonPayQueries.js';
import type { PayLineType } from './schemas.js';

/** One month, of one teacher or of all. */
export interface MonthFilter {
  month: string;
  teacherId?: string;
}

/** A lesson's `quantity` is in minutes, and its `rate` is by the hour. */
export interface PayLineRow extends StatementLine {
  type: PayLineType;
  teacherId: string;
  level: string | null;
}

/**
 * The date ranges that each teacher's draft covers: its month, and every month from the teacher's first statement to
 * their last one before it. Lessons before the first statement were paid outside the app, or have a draft of their own.
 */
function selectCoveredRanges({ unit }: UnitContext, { month, teacherId }: MonthFilter): RawBuilder<unknown> {
  const monthStart = `${month}-01`;
  return sql`(
    select id as teacher_id, ${monthStart}::date as start_date, ${getNextMonthStart(monthStart)}::date as end_date
    from people where unit_id = ${unit.id} and kind = 'teacher' ${teacherId ? sql`and id = ${teacherId}` : sql``}
    union all
    select teacher_id, (min(month) || '-01')::date, ((max(month) || '-01')::date + interval '1 month')::date
    from statements where unit_id = ${unit.id} and kind = 'pay' and month < ${month}
      ${teacherId ? sql`and teacher_id = ${teacherId}` : sql``}
    group by teacher_id)`;
}

const coveredStatedLines = sql`
  covered join statements using (teacher_id)
  join statement_lines as stated on stated.statement_id = statements.id
    and stated.date >= covered.start_date and stated.date < covered.end_date`;

// A class's former teacher is in replaced_teachers, and is no substitute.
const lessonLineType = sql`case
  when classes.is_private and ${isChargedAbsence} then 'missed'
  when classes.is_private then 'private'
  when lessons.teacher_id = classes.teacher_id or exists (
    select from replaced_teachers where lesson_id = lessons.id and teacher_id = lessons.teacher_id) then 'class'
  else 'substitution' end`;

/**
 * Each covered lesson whose payable minutes differ from those on the teacher's statements, with an amount of 0.
 * The subtraction is in SQL, because years of settled lessons are covered.
 */
export async function findLessonDifferences(context: UnitContext, filter: MonthFilter) {
  const { rows } = await sql<PayLineRow & { sourceId: string; quantity: string }>`
    with covered as ${selectCoveredRanges(context, filter)},
    entries as (
      select teacher_id, stated.source_id, stated.date, -stated.quantity as minutes,
        statements.sequence, stated.type, stated.description, stated.rate
      from ${coveredStatedLines} where stated.quantity is not null
      union all
      select lessons.teacher_id, lessons.id, lessons.date, lessons.minutes, null, null, null, null
      from covered join lessons on lessons.teacher_id = covered.teacher_id
        and lessons.date >= covered.start_date and lessons.date < covered.end_date
      join classes on classes.id = lessons.class_id
      where ${isLessonPayable}),
    differences as (
      select teacher_id, source_id, date, sum(minutes) as minutes,
        (array_agg(type order by sequence desc nulls last))[1] as type,
        (array_agg(description order by sequence desc nulls last))[1] as description,
        (array_agg(rate order by sequence desc nulls last))[1] as rate
      from entries group by teacher_id, source_id, date having sum(minutes) <> 0)
    select differences.teacher_id, source_id, differences.date, differences.minutes as quantity, '0' as amount,
      coalesce(classes.name, description) as description, classes.level,
      case when differences.minutes > 0 then ${lessonLineType} else type end as type,
      case when differences.minutes > 0 then ${lessonHourlyRate} else rate end as rate
    from differences
    left join lessons on lessons.id = source_id
    left join classes on classes.id = lessons.class_id
    order by differences.date, lessons.start, source_id`.execute(context.database);
  return rows;
}

/** The covered extras as they are now, and the extras and carried amounts that statements have stated. */
export async function findAmountLines(context: UnitContext, filter: MonthFilter) {
  const { rows } = await sql<PayLineRow & { isStated: boolean }>`
    with covered as ${selectCoveredRanges(context, filter)}
    select *, null as quantity, null as rate, null as level from (
      select teacher_id, true as is_stated, stated.type, stated.source_id, stated.date, stated.description, stated.amount
      from ${coveredStatedLines} where stated.quantity is null
      union all
      select teacher_id, false, 'extra', id, (month || '-01')::date, description, amount
      from covered join pay_extras using (teacher_id)
      where (month || '-01')::date >= start_date and (month || '-01')::date < end_date
    ) as lines order by date, description, source_id`.execute(context.database);
  return rows;
}

/** The lines of the month's statements. A private lesson's line stores no name, so it gets its student's current one. */
export function findApprovedLines({ database, unit }: UnitContext, { month, teacherId }: MonthFilter) {
  let query = database
    .selectFrom('statements')
    .innerJoin('statementLines as stated', 'stated.statementId', 'statements.id')
    .leftJoin('lessons', 'lessons.id', 'stated.sourceId')
    .leftJoin('classes', 'classes.id', 'lessons.classId')
    .select(['statements.teacherId', 'stated.type', 'stated.sourceId', 'stated.date', 'classes.level'])
    .select(['stated.quantity', 'stated.rate', 'stated.amount'])
    .select(sql<string | null>`coalesce(stated.description, classes.name)`.as('description'))
    .where('statements.unitId', '=', unit.id)
    .where('statements.kind', '=', 'pay')
    .where('statements.month', '=', month);
  if (teacherId) query = query.where('statements.teacherId', '=', teacherId);
  return query.orderBy('stated.position').$narrowType<Pick<PayLineRow, 'type' | 'teacherId'>>().execute();
}

/** The month's lessons that have ended without attendance. */
export function findUnmarkedLessons({ database, unit, now }: UnitContext, { month, teacherId }: MonthFilter) {
  const monthStart = `${month}-01`;
  const localEnd = sql`lessons.date + lessons.start::time + make_interval(mins => lessons.minutes)`;
  let query = database
    .selectFrom('lessons')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .select(['lessons.id as lessonId', 'lessons.teacherId', 'classes.name as className'])
    .select(['lessons.date', 'lessons.minutes'])
    .where('lessons.unitId', '=', unit.id)
    .where('lessons.status', '=', 'scheduled')
    .where('lessons.date', '>=', monthStart)
    .where('lessons.date', '<', getNextMonthStart(monthStart))
    .where(sql<boolean>`${localEnd} <= ${now}::timestamptz at time zone ${unit.timeZone}`);
  if (teacherId) query = query.where('lessons.teacherId', '=', teacherId);
  return query.orderBy('lessons.date').orderBy('lessons.start').execute();
}
