import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import type { InteractionChannel, Leads } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { getHandoverTaskKey } from '../messaging/index.js';
import { leadLearners } from './learners/learnerQueries.js';
import { leadTimeline } from './interactionQueries.js';
import type { LeadQuery } from './schemas.js';

export type LeadRow = Selectable<Leads>;
export type NewLead = Omit<Insertable<Leads>, 'unitId' | 'searchText'>;

const MAX_CANDIDATE_COUNT = 5;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

const needsReply = sql<boolean>`exists (
  select from tasks
  where lead_id = leads.id and not done and deduplication_key = ${getHandoverTaskKey('')} || leads.id
)`.as('needsReply');

const excerpt = sql<string | null>`(
  select nullif(left(text, 200), '') from ${leadTimeline} as timeline
  where lead_id = leads.id and direction is distinct from 'outbound' order by at desc, sequence desc limit 1
)`.as('excerpt');

const lastChannel = sql<InteractionChannel | null>`(
  select channel from ${leadTimeline} as timeline where lead_id = leads.id order by at desc, sequence desc limit 1
)`.as('lastChannel');

const nextTaskDueAt = sql<Date | null>`(
  select min(due_at) from tasks where lead_id = leads.id and not done
)`.as('nextTaskDueAt');

function selectNextTrialDate(today: string) {
  return sql<string | null>`(
    select min(lessons.date) from lead_learners
    join lesson_guests on learner_id = lead_learners.id and mark is null
    join lessons on lessons.id = lesson_id and status <> 'cancelled' and date >= ${today}
    where lead_id = leads.id
  )`.as('nextTrialDate');
}

export function selectVisibleLeads({ database, unit }: UnitContext) {
  return database.selectFrom('leads').where('leads.unitId', '=', unit.id);
}

export function findLead(context: UnitContext, id: string) {
  return selectVisibleLeads(context)
    .selectAll()
    .select([needsReply, leadLearners.as('learners')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findLeadRow(context: UnitContext, id: string) {
  return selectVisibleLeads(context).selectAll().where('id', '=', id).executeTakeFirst();
}

export function findLeadsByPhone(context: UnitContext, phones: string[]) {
  return selectVisibleLeads(context)
    .select(['id', 'name', 'phone', 'stage'])
    .where('phone', 'in', phones)
    .orderBy('lastActivityAt', 'desc')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
}

export function findLeads(context: UnitContext, { stage, search, cursor, limit }: LeadQuery) {
  let query = selectVisibleLeads(context)
    .selectAll()
    .select([needsReply, excerpt, lastChannel, nextTaskDueAt, selectNextTrialDate(context.today)]);
  if (stage) query = query.where('stage', '=', stage);
  if (search) query = query.where(matchSearch('searchText', search));
  if (cursor) {
    const [lastActivityAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(last_activity_at, id) < (${lastActivityAt}, ${id})`);
  }
  return query
    .orderBy('lastActivityAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function countLeadsByStage(context: UnitContext, monthStartsAt: Date, search?: string) {
  return selectVisibleLeads(context)
    .select([
      'stage',
      sql<number>`(count(*) filter (where ${search ? matchSearch('searchText', search) : true}))::int`.as(
        'leadCount',
      ),
      sql<number>`(count(*) filter (where stage_changed_at >= ${monthStartsAt}))::int`.as('monthCount'),
    ])
    .groupBy('stage')
    .orderBy('stage')
    .execute();
}

export function insertLead({ database, unit, now }: UnitContext, values: NewLead) {
  return database
    .insertInto('leads')
    .values({ ...values, unitId: unit.id, createdAt: now, stageChangedAt: now, lastActivityAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateLeadRow({ database, unit }: UnitContext, id: string, values: Updateable<Leads>) {
  await database
    .updateTable('leads')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function deleteLeadRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('leads').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
