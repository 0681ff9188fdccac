import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { matchContactScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, getPageLimit, nameSortKeySchema } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { getHandoverTaskKey, matchOpenFailure } from '../../modules/messaging/index.js';
import { isOfficeActor, matchVisibleMessage } from './inboxAccess.js';
import type {
  Channel,
  ContactQuery,
  ContactSummary,
  ConversationQuery,
  ConversationSummary,
} from './schemas.js';

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

/** A lead waits for staff while its handover task is open, and for the assistant otherwise. */
function selectNeedsReplyIds({ unit }: UnitContext): RawBuilder<unknown> {
  return sql`
    select conversation_id as id from conversation_messages
    join conversations on conversations.id = conversation_id
    where conversation_messages.unit_id = ${unit.id} and is_unanswered and lead_id is null
    union
    select conversations.id from tasks join conversations on conversations.id = tasks.lead_id
    where tasks.unit_id = ${unit.id} and not done and deduplication_key = ${getHandoverTaskKey('')} || tasks.lead_id`;
}

function selectUnreadIds({ unit }: UnitContext): RawBuilder<unknown> {
  return sql`
    select conversation_id as id from conversation_messages
    where unit_id = ${unit.id} and is_unread and sender = 'contact'`;
}

/** For a row of `contacts`. */
const contactStudents = sql`(
  select coalesce(json_agg(json_build_object('id', id, 'fullName', full_name) order by search_name), '[]')
  from people where archived_at is null and id = any(array(
    select student_id from student_guardians where guardian_id = contacts.id
    union all select id from people where company_payer_id = contacts.id)))`;

/** For a row of `contacts`: its own name or phone, or a child's name. */
function matchContactSearch({ unit }: UnitContext, search: string): RawBuilder<SqlBool> {
  return sql`(${matchSearch('contacts.searchText', search)} or contacts.id in (
    select student_guardians.guardian_id from student_guardians join people on people.id = student_id
    where people.unit_id = ${unit.id} and ${matchSearch('people.searchText', search)}))`;
}

/** `page` selects the `id` and `last_message_at` of the conversations. */
async function findSummaries(
  context: UnitContext,
  page: RawBuilder<unknown>,
): Promise<ConversationSummary[]> {
  const isOffice = isOfficeActor(context);
  // The LIMIT keeps the lookup in the contacts view to one row of each page row.
  const { rows } = await sql<ConversationSummary>`
    select contacts.id, contacts.kind, contacts.name, contacts.phone, page.last_message_at,
      ${contactStudents} as students,
      (select stage from leads where id = contacts.id) as lead_stage,
      ${isOffice} and contacts.id in (${selectNeedsReplyIds(context)}) as needs_reply,
      (select count(*)::int from conversation_messages
        where unit_id = ${context.unit.id} and conversation_id = contacts.id and is_unread
          and (sender = 'contact') = ${isOffice}) as unread_count,
      (select json_build_object('sender', sender, 'text', left(conversation_messages.text, 200),
          'mediaType', media_type, 'isFailed', ${matchOpenFailure(context)} is true)
        from conversation_messages left join outbound_messages on outbound_messages.id = outbound_message_id
        where conversation_id = contacts.id and ${matchVisibleMessage(context)}
        order by ${isOffice} and is_unread and sender = 'contact' desc, at desc, sequence desc limit 1) as last_message
    from (${page}) as page
    cross join lateral (select * from contacts where id = page.id and unit_id = ${context.unit.id} limit 1) as contacts
    where ${matchContactScope(context, 'contacts.id')}
    order by needs_reply desc, page.last_message_at desc, page.id desc`.execute(context.database);
  return rows;
}

/** Also finds the empty conversation of a contact who has no message. */
export async function findConversation(context: UnitContext, id: string) {
  const page = sql`select ${id}::uuid as id, (select last_message_at from conversations where id = ${id})`;
  return (await findSummaries(context, page))[0];
}

function matchFilter(
  context: UnitContext,
  filter: NonNullable<ConversationQuery['filter']>,
): RawBuilder<SqlBool> {
  const conditionByFilter: Record<typeof filter, RawBuilder<SqlBool>> = {
    needs_reply: sql`id in (${selectNeedsReplyIds(context)})`,
    unread: sql`id in (${selectUnreadIds(context)})`,
    families: sql`(guardian_id is not null or exists (select from payers where student_id = person_id))`,
    leads: sql`lead_id is not null`,
  };
  return conditionByFilter[filter];
}

function matchConversationSearch(context: UnitContext, search: string): RawBuilder<SqlBool> {
  const unitId = context.unit.id;
  return sql`id in (
    select id from contacts where unit_id = ${unitId} and ${matchContactSearch(context, search)}
    union all
    select conversation_id
    from (select conversation_id, to_search_text(text) as search_text from conversation_messages
      where unit_id = ${unitId} and sender in ('contact', 'staff')) as messages
    where ${matchSearch('messages.searchText', search)})`;
}

/** Those that need a reply come first, so that a morning's reminders do not bury them. Then the latest. */
export function findConversations(context: UnitContext, query: ConversationQuery) {
  const { filter, search, cursor } = query;
  const needsReply = sql`(id in (${selectNeedsReplyIds(context)}))`;
  let page = context.database
    .selectFrom('conversations')
    .select(['id', 'lastMessageAt'])
    .where('unitId', '=', context.unit.id);
  if (filter) page = page.where(matchFilter(context, filter));
  if (search) page = page.where(matchConversationSearch(context, search));
  if (cursor) {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    page = page.where(sql<boolean>`(${needsReply}, last_message_at, id) < (${sql.join(sortKey)})`);
  }
  page = page
    .orderBy(needsReply, 'desc')
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(getPageLimit(query));
  return findSummaries(context, sql`${page}`);
}

/** Everyone to whom staff can start writing, by name. */
export function findContacts(context: UnitContext, query: ContactQuery) {
  const { search, cursor } = query;
  let page = context.database.selectFrom('contacts').selectAll().where('unitId', '=', context.unit.id);
  if (search) page = page.where(matchContactSearch(context, search));
  if (cursor) {
    const [name, id] = decodeCursor(cursor, nameSortKeySchema);
    page = page.where(sql<boolean>`(name, id) > (${name}, ${id})`);
  }
  return context.database
    .selectFrom(page.orderBy('name').orderBy('id').limit(getPageLimit(query)).as('contacts'))
    .select([
      'id',
      'kind',
      'name',
      'phone',
      contactStudents.$castTo<ContactSummary['students']>().as('students'),
    ])
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export function countOfficeInbox(context: UnitContext) {
  const needsReplyIds = selectNeedsReplyIds(context);
  return context.database
    .selectNoFrom([
      sql<number>`(select count(*)::int from (${needsReplyIds} union ${selectUnreadIds(context)}) as ids)`.as(
        'badgeCount',
      ),
      sql<number>`(select count(*)::int from (${needsReplyIds}) as ids)`.as('needsReplyCount'),
      sql<number>`(
        select count(*)::int from outbound_messages where unit_id = ${context.unit.id} and ${matchOpenFailure(context)}
      )`.as('failedMessageCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** The channel of the last message that a person wrote, and whether the contact can sign in to the app. */
export function findChannelFacts({ database }: UnitContext, contactId: string) {
  return database
    .selectNoFrom([
      sql<Channel | null>`(
        select channel from conversation_messages where conversation_id = ${contactId} and sender in ('contact', 'staff')
        order by at desc, sequence desc limit 1)`.as('lastChannel'),
      sql<boolean>`exists (
        select from users where (person_id = ${contactId} or guardian_id = ${contactId}) and active and login_id is not null
      )`.as('hasAccount'),
    ])
    .executeTakeFirstOrThrow();
}
