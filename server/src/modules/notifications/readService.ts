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

const CHANGE_COUNT = 2;
/** A change that was read stays on the Home while its lesson is this near. */
const CHANGE_DAY_COUNT = 7;

const changeKinds = kindSchema.options.filter(
  (kind) => topicByKind[kind] === 'schedule' || topicByKind[kind] === 'substitute',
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

/** The notifications of changes to lessons that are still ahead. */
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
  const rows = await markOwnRead(context, input);
  if (!recipientId || rows.length === 0) return;
  const unitId = context.unit.id;
  // The senders' read counts change too.
  const classIds = new Set(
    rows.filter(({ kind }) => kind === 'announcement').map((row) => row.announcementClassId),
  );
  await publishEvents(context, [
    { type: 'notification', unitId, recipientId },
    ...[...classIds].map(
      (classId) => ({ type: 'announcement', unitId, classId: classId ?? undefined }) as const,
    ),
  ]);
}
