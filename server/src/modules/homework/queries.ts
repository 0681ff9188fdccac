import { sql, type SqlBool, type Updateable } from 'kysely';
import { z } from 'zod';
import { matchClassMember, matchCourseworkScope, matchFamilyScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { HomeworkSubmissions } from '../../database/schema.generated.js';
import { decodeCursor, getPageLimit } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { homeworkFiles } from '../classMaterials/index.js';
import { dueLessonRow } from './lessonQueries.js';
import type { HomeworkInput, HomeworkQuery, HomeworkStudent, LessonTime } from './schemas.js';

/** How long Home shows homework that has no due lesson yet. */
const UNDATED_DAY_COUNT = 14;
const MAX_UPCOMING_COUNT = 10;
const sortKeySchema = z.tuple([dateSchema, idSchema]);

/** The members of the class who were in it on the day that the homework was set, or are on the day that it is due. */
function selectStudentIds(context: UnitContext, studentId?: string) {
  return sql`(
    select enrolments.student_id from enrolments
    where ${matchClassMember(context)} and ${studentId ? sql`enrolments.student_id = ${studentId}` : sql`true`}
      and (is_in_class(enrolments, homework.date) or is_in_class(enrolments, due.date)))`;
}

function selectStudents(context: UnitContext, studentId?: string) {
  return sql<HomeworkStudent[]>`(
    select coalesce(json_agg(json_build_object(
      'studentId', people.id,
      'fullName', people.full_name,
      'status', case when is_done then 'done' when submitted_at is not null then 'submitted' else 'pending' end,
      'text', submissions.text,
      'photoKey', submissions.file_key,
      'submittedAt', to_char(submitted_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'comment', submissions.comment
    ) order by people.search_name, people.id), '[]')
    from people
    left join homework_submissions as submissions
      on submissions.homework_id = homework.id and submissions.student_id = people.id
    where people.id in ${selectStudentIds(context, studentId)})`;
}

/** A family, or a query for `studentId`, gets only the homework that one of those students has. */
function selectVisibleHomework(context: UnitContext, studentId?: string) {
  const hasStudent = sql<SqlBool>`exists ${selectStudentIds(context, studentId)}`;
  return context.database
    .selectFrom('homework')
    .innerJoin('classes', 'classes.id', 'homework.classId')
    .leftJoinLateral(dueLessonRow.as('due'), (join) => join.onTrue())
    .selectAll('homework')
    .select([
      'classes.name as className',
      'classes.closedAt',
      sql<LessonTime | null>`to_json(due)`.as('dueLesson'),
      selectStudents(context, studentId).as('students'),
    ])
    .where('homework.unitId', '=', context.unit.id)
    .where(matchCourseworkScope(context))
    .where(studentId ? hasStudent : matchFamilyScope(context, hasStudent));
}

export function findHomework(context: UnitContext, column: 'id' | 'lessonId', id: string) {
  return selectVisibleHomework(context)
    .select(homeworkFiles.as('files'))
    .where(`homework.${column}`, '=', id)
    .executeTakeFirst();
}

export type HomeworkRow = NonNullable<Awaited<ReturnType<typeof findHomework>>>;

/** Latest first. */
export function findHomeworkPage(context: UnitContext, filter: HomeworkQuery) {
  let query = selectVisibleHomework(context, filter.studentId);
  if (filter.classId) query = query.where('homework.classId', '=', filter.classId);
  if (filter.lessonId) {
    query =
      query.where(sql<SqlBool>`homework.class_id = (select class_id from lessons where id = ${filter.lessonId})
      and ${filter.lessonId} in (homework.lesson_id, due.id)`);
  }
  if (filter.cursor) {
    const sortKey = sql.join(decodeCursor(filter.cursor, sortKeySchema));
    query = query.where(sql<SqlBool>`(homework.date, homework.id) < (${sortKey})`);
  }
  return query
    .orderBy('homework.date', 'desc')
    .orderBy('homework.id', 'desc')
    .limit(getPageLimit(filter))
    .execute();
}

/** The homework that is due from today on, earliest first. */
export function findUpcomingHomework(context: UnitContext) {
  return selectVisibleHomework(context)
    .where('classes.closedAt', 'is', null)
    .where(sql`coalesce(due.date, homework.date + ${sql.lit(UNDATED_DAY_COUNT)})`, '>=', context.today)
    .orderBy('due.date')
    .orderBy('due.start')
    .orderBy('homework.id')
    .limit(sql.lit(MAX_UPCOMING_COUNT))
    .execute();
}

export async function upsertHomework(
  { database, unit }: UnitContext,
  lessonId: string,
  { text, links, dueLessonId = null }: HomeworkInput,
) {
  await sql`
    insert into homework (unit_id, class_id, lesson_id, date, chosen_lesson_id, chosen_date, text, links)
    select lessons.unit_id, lessons.class_id, lessons.id, lessons.date, chosen.id, chosen.date, ${text}, ${links}
    from lessons left join lessons as chosen on chosen.id = ${dueLessonId} and chosen.class_id = lessons.class_id
    where lessons.unit_id = ${unit.id} and lessons.id = ${lessonId}
    on conflict (lesson_id) do update set date = excluded.date, text = excluded.text, links = excluded.links,
      chosen_lesson_id = excluded.chosen_lesson_id, chosen_date = excluded.chosen_date`.execute(database);
}

/** Its files and submissions follow by cascade. */
export async function deleteHomeworkRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('homework').where('unitId', '=', unit.id).where('id', '=', id).execute();
}

export interface SubmissionKey {
  homeworkId: string;
  studentId: string;
}

/** An undefined value keeps the stored one. A trigger deletes a replaced photo. */
export async function upsertSubmission(
  { database, unit }: UnitContext,
  key: SubmissionKey,
  values: Updateable<HomeworkSubmissions>,
) {
  await database
    .insertInto('homeworkSubmissions')
    .values({ ...values, ...key, unitId: unit.id })
    .onConflict((conflict) =>
      conflict.columns(['homeworkId', 'studentId']).doUpdateSet({ ...values, ...key }),
    )
    .execute();
}
