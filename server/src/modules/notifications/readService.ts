import { addDays } from 'date-fns';
import type { RequestContext } from '../../context.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { kindSchema, topicByKind } from './kinds.js';
import {
  findNotifications,
  findOpenChanges,
  getRecipientId,
  markOwnRead,
  type NotificationRow,
} from './queries.js';
import type { MarkReadInput, Notification } from './schemas.js';
import { renderNotification } from './texts.js';

const CHANGE_COUNT = 3;
/** A change that was read stays on the Home while its lesson is this near. */
const CHANGE_DAY_COUNT = 7;

const changeKinds = kindSchema.options.filter(
  (kind) => topicByKind[kind] !== null && kind !== 'absence' && kind !== 'announcement',
);

function toNotification({ actor, unit }: RequestContext, row: NotificationRow): Notification {
  const reader = { language: actor.language, currency: unit.currency };
  return { ...row, ...renderNotification(row, reader), isRead: row.readAt !== null };
}

export async function listNotifications(
  context: RequestContext,
  query: PageQuery,
): Promise<Page<Notification>> {
  const page = toPage(await findNotifications(context, query), query.limit, (row) => [row.sequence]);
  return { ...page, items: page.items.map((row) => toNotification(context, row)) };
}

/** The urgent notifications about what is still ahead. */
export async function listOpenChanges(context: RequestContext): Promise<Notification[]> {
  const rows = await findOpenChanges(
    context,
    changeKinds,
    addDays(context.now, CHANGE_DAY_COUNT),
    CHANGE_COUNT,
  );
  return rows.map((row) => toNotification(context, row));
}

export async function markNotificationsRead(context: RequestContext, input: MarkReadInput): Promise<void> {
  const recipientId = getRecipientId(context);
  if (!recipientId || (await markOwnRead(context, input)) === 0) return;
  await publishEvents(context, [{ type: 'notification', unitId: context.unit.id, recipientId }]);
}
