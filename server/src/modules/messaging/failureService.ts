import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { findResendableIds, requeueMessageRows, updateUnsentMessageRows } from './failureQueries.js';
import { findMessage, updateMessage } from './queries.js';
import type { OutboundMessage } from './schemas.js';
import { enqueueDeliveries, publishMessageChanges } from './service.js';

/** Gives each failed message of `ids` a new set of attempts, which reread its recipient. Returns their number. */
export async function requeueMessages(context: UnitContext, ids: string[]): Promise<number> {
  if (ids.length === 0) return 0;
  const messages = await requeueMessageRows(context, ids);
  await enqueueDeliveries(context, messages);
  await publishMessageChanges(context, messages);
  return messages.length;
}

async function getMessage(context: UnitContext, id: string): Promise<OutboundMessage> {
  const message = await findMessage(context, id);
  if (!message) throw new NotFoundError('message', id);
  return message;
}

export async function resendMessage(context: UnitContext, id: string): Promise<OutboundMessage> {
  const { status } = await getMessage(context, id);
  if (status !== 'not_sent')
    throw new ConflictError('message_not_failed', `message ${id} has status ${status}`);
  await requeueMessages(context, [id]);
  return getMessage(context, id);
}

export async function resendFailedMessages(context: UnitContext): Promise<{ messageCount: number }> {
  return { messageCount: await requeueMessages(context, await findResendableIds(context)) };
}

/** Removes a failure from the list, or puts it back. */
export async function setMessageDismissed(
  context: UnitContext,
  id: string,
  isDismissed: boolean,
): Promise<OutboundMessage> {
  const message = await getMessage(context, id);
  await updateMessage(context, id, { isDismissed });
  await publishMessageChanges(context, [{ ...message, unitId: context.unit.id }]);
  return { ...message, isDismissed };
}

/** Removes the failures among `ids` from the list. */
export async function dismissMessages(context: UnitContext, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await publishMessageChanges(context, await updateUnsentMessageRows(context, ids, { isDismissed: true }));
}

/** Ends the attempts at those of `ids` that have not left. They cannot be sent again. */
export async function supersedeMessages(context: UnitContext, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const messages = await updateUnsentMessageRows(context, ids, { status: 'not_sent', reason: 'superseded' });
  await publishMessageChanges(context, messages);
}
