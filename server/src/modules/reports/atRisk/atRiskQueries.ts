import { sql } from 'kysely';
import { matchUnitScope } from '../../../access/scope.js';
import type { RequestContext } from '../../../context.js';
import { decodeCursor, nameSortKeySchema, type PageQuery } from '../../../http/pagination.js';
import { countConsecutiveAbsences, selectResultAttendance } from '../../attendance/index.js';
import { selectResultGrade } from '../../grades/index.js';
import type { RiskReason } from './atRiskSchemas.js';

const MIN_ABSENCE_STREAK = 3;
const MAX_DAYS_OVERDUE = 30;

/** For a row of `people`, `units` and `settings`: the reasons as a JSON array, or NULL when there is none. */
function selectRiskReasons(context: RequestContext) {
  const today = sql`(${context.now}::timestamptz at time zone units.time_zone)::date`;
  return sql<{ reasons: RiskReason[] }>`(
    select json_agg(reasons order by position, class_name) as reasons from (
      select measures.position, measures.type, measures.value, classes.name as class_name
      from enrolments
      join classes on classes.id = enrolments.class_id and not classes.is_private
      cross join lateral (values
        (1, 'absence_streak', ${countConsecutiveAbsences('people.id', 'classes.id')}),
        (2, 'low_attendance', (select attendance_pct from ${selectResultAttendance(context)} as counts)),
        (3, 'low_grade', ${selectResultGrade(context)})
      ) as measures (position, type, value)
      where enrolments.student_id = people.id and enrolments.status = 'active'
        and not is_paused(enrolments.id, ${today}) and case measures.type
        when 'absence_streak' then measures.value >= ${MIN_ABSENCE_STREAK}
        when 'low_attendance' then measures.value < coalesce(classes.minimum_attendance_pct, settings.minimum_attendance_pct)
        else measures.value < coalesce(classes.passing_grade, settings.passing_grade) end
      union all
      select 4, 'overdue', days_overdue, null from (
        select ${today} - min(due_date) as days_overdue
        from installments where student_id = people.id and outstanding
      ) as debt
      where days_overdue > ${MAX_DAYS_OVERDUE}
    ) as reasons)`;
}

/** Active students with at least one reason. */
export function selectAtRiskStudents(context: RequestContext) {
  return context.database
    .selectFrom('people')
    .innerJoin('units', 'units.id', 'people.unitId')
    .innerJoin('settings', 'settings.unitId', 'people.unitId')
    .crossJoinLateral(selectRiskReasons(context).as('risk'))
    .where(matchUnitScope(context, 'people.unitId'))
    .where('people.kind', '=', 'student')
    .where('people.status', '=', 'active')
    .where('people.archivedAt', 'is', null)
    .where('risk.reasons', 'is not', null);
}

/** The default payer, or else any guardian. */
const contactGuardianId = sql<string>`coalesce(people.guardian_id, (
  select guardian_id from student_guardians where student_id = people.id order by guardian_id limit 1))`;

export function findAtRiskStudents(context: RequestContext, { limit, cursor }: PageQuery) {
  let query = selectAtRiskStudents(context)
    .leftJoin('guardians', (join) => join.on('guardians.id', '=', contactGuardianId))
    .select(['people.id as studentId', 'people.fullName', 'people.searchName', 'people.unitId'])
    .select(['units.name as unitName', 'guardians.fullName as guardianName', 'risk.reasons'])
    .select([
      sql<string | null>`case
        when guardians.id is null and not people.whatsapp_opt_out then people.phone
        when not guardians.whatsapp_opt_out then guardians.phone end`.as('whatsappPhone'),
      sql<string | null>`(
        select id from tasks where tasks.unit_id = people.unit_id and tasks.student_id = people.id and not done
        order by due_at, id limit 1
      )`.as('openTaskId'),
    ]);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, nameSortKeySchema));
    query = query.where(sql<boolean>`(people.search_name, people.id) > (${sortKey})`);
  }
  return query
    .orderBy('people.searchName')
    .orderBy('people.id')
    .limit(limit + 1)
    .execute();
}
