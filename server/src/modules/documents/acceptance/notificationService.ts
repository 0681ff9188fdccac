import type { UnitContext } from '../../../context.js';
import { createNotifications, withdrawNotifications } from '../../notifications/index.js';
import type { DocumentRow } from '../queries.js';
import { findContractStatuses } from './queries.js';

const notificationKinds = ['contract_to_accept', 'contract_reminder'] as const;
type ContractNotificationKind = (typeof notificationKinds)[number];

export function getEventKey(kind: ContractNotificationKind, contractId: string): string {
  return `${kind}:${contractId}`;
}

export async function notifyPayer(
  context: UnitContext,
  kind: ContractNotificationKind,
  { id, name, studentName, currentPayerId }: DocumentRow,
  linkParameters?: { url: string },
): Promise<void> {
  await createNotifications(context, [
    {
      kind,
      eventKey: getEventKey(kind, id),
      audience: { payerIds: [currentPayerId] },
      parameters: { documentName: name, studentName, ...linkParameters },
      record: { type: 'document', id },
    },
  ]);
}

/** Withdraws the requests to accept those of the student's contracts that are no longer awaiting. */
export async function withdrawContractRequests(context: UnitContext, studentId: string): Promise<void> {
  const eventKeys = (await findContractStatuses(context, studentId))
    .filter(({ status }) => status !== 'awaiting')
    .flatMap(({ id }) => notificationKinds.map((kind) => getEventKey(kind, id)));
  if (eventKeys.length > 0) await withdrawNotifications(context, eventKeys);
}
