import { sql, type Selectable, type SqlBool } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { Announcements } from '../../database/schema.generated.js';
import { selectEnrolmentStatus } from '../classes/index.js';
import { selectFamilyMembers, selectRecipient } from '../notifications/index.js';
import type { AnnouncementPreview } from './schemas.js';

const PREVIEW_STUDENT_COUNT = 40;

export type Target = Pick<Selectable<Announcements>, 'audience' | 'unitId' | 'classId'>;

/** The students of a class's active enrolments, or those of a unit or the network who have not left. */
export function selectAudienceStudents(
  { database, today }: UnitContext,
  { audience, unitId, classId }: Target,
) {
  const students = database
    .selectFrom('people')
    .where('kind', '=', 'student')
    .where('archivedAt', 'is', null);
  if (audience === 'class') {
    return students.where(sql<SqlBool>`people.id in (
      select student_id from enrolments join classes on classes.id = enrolments.class_id
      where class_id = ${classId} and ${selectEnrolmentStatus(today)} = 'active')`);
  }
  const currentStudents = students.where('status', '<>', 'left');
  return audience === 'unit' ? currentStudents.where('unitId', '=', unitId) : currentStudents;
}

export async function countAudienceStudents(context: UnitContext, target: Target) {
  const { studentCount } = await selectAudienceStudents(context, target)
    .select(sql<number>`count(*)::int`.as('studentCount'))
    .executeTakeFirstOrThrow();
  return studentCount;
}

/** Up to `limit` students after the announcement's cursor, ordered by unit. */
export function findNextStudents(
  context: UnitContext,
  announcement: Selectable<Announcements>,
  limit: number,
) {
  const { lastUnitId, lastStudentId } = announcement;
  return selectAudienceStudents(context, announcement)
    .select(['id', 'unitId'])
    .$if(lastStudentId !== null, (query) =>
      query.where(sql<SqlBool>`(unit_id, id) > (${lastUnitId}, ${lastStudentId})`),
    )
    .orderBy('unitId')
    .orderBy('id')
    .limit(limit)
    .execute();
}

function selectReach(context: Context, sendsCopies: boolean) {
  const isCopied = sql`${sendsCopies}::boolean and family.gets_copy and not recipient.is_opted_out`;
  return sql`
    select recipient.has_app, ${isCopied} and recipient.channel = 'whatsapp' as has_whats_app,
      ${isCopied} and recipient.channel = 'email' as has_email
    from ${selectRecipient(context, sql`family.payer_id`, sql`'announcement'`)} as recipient`;
}

export async function findAudienceReach(context: UnitContext, target: Target, sendsCopies: boolean) {
  const students = selectAudienceStudents(context, target).select(['id', 'fullName', 'searchName']);
  const { rows } = await sql<AnnouncementPreview>`
    with members as materialized (
      select audience.*, family.payer_id, reach.*
      from ${students} as audience,
        lateral (${selectFamilyMembers(sql`audience.id`, context.today)}) as family,
        lateral (${selectReach(context, sendsCopies)}) as reach
    ), families as (
      select id, full_name, search_name, bool_or(has_app) as has_app, bool_or(has_whats_app) as has_whats_app,
        bool_or(has_email) as has_email, bool_or(has_app or has_whats_app or has_email) as is_reached
      from members group by id, full_name, search_name
    )
    select count(distinct payer_id)::int as recipient_count,
      count(distinct payer_id) filter (where has_app)::int as app_count,
      count(distinct payer_id) filter (where has_whats_app)::int as whats_app_count,
      count(distinct payer_id) filter (where has_email)::int as email_count,
      (select count(*)::int from families) as student_count,
      (select count(*)::int from families where not is_reached) as unreached_student_count,
      (select coalesce(json_agg(listed), '[]') from (
        select * from families order by is_reached, search_name limit ${sql.lit(PREVIEW_STUDENT_COUNT)}) as listed
      ) as students
    from members`.execute(context.database);
  const [preview] = rows;
  if (!preview) throw new Error('the aggregate of findAudienceReach returned no row');
  return preview;
}
