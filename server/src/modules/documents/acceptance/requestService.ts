import { addDays } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { getTranslator } from '../../../i18n/translator.js';
import { createPrivateLink, revokePrivateLinks } from '../../links/index.js';
import { canSendMessages } from '../../messaging/index.js';
import { withdrawNotifications } from '../../notifications/index.js';
import type { DocumentRow } from '../queries.js';
import type { Document } from '../schemas.js';
import { getDocument, publishStudentEvents, recordDocumentActivity } from '../service.js';
import { canReachPayer, wasRemindedToday } from '../toDocument.js';
import { assertAcceptable, getContractRow } from './acceptanceService.js';
import { getEventKey, notifyPayer } from './notificationService.js';
import { updateContractRow } from './queries.js';
import type { AcceptanceLink } from './schemas.js';

const LINK_LIFETIME_DAYS = 7;

async function issueLink(context: UnitContext, row: DocumentRow): Promise<{ url: string; expiresAt: Date }> {
  const expiresAt = addDays(context.now, LINK_LIFETIME_DAYS);
  const token = await createPrivateLink(context, { purpose: 'contract', subjectId: row.id, expiresAt });
  await publishStudentEvents(context, [row]);
  return { url: `${context.config.PUBLIC_URL}/contract?token=${token}`, expiresAt };
}

/** A link for staff to pass on. Earlier links keep working. */
export async function createAcceptanceLink(context: UnitContext, id: string): Promise<AcceptanceLink> {
  const row = await getContractRow(context, id);
  assertAcceptable(context, row);
  const link = await issueLink(context, row);
  await recordDocumentActivity(context, 'contract_link_created', row);
  const { language, name: unitName } = context.unit;
  const message = getTranslator(language, 'documents')('linkMessage', {
    studentName: row.studentName,
    unitName,
    dayCount: LINK_LIFETIME_DAYS,
    url: link.url,
  });
  return { ...link, message, whatsAppPhone: row.payer?.whatsAppPhone ?? null };
}

export async function revokeAcceptanceLinks(context: UnitContext, id: string): Promise<void> {
  const row = await getContractRow(context, id);
  await revokePrivateLinks(context, { purpose: 'contract', subjectId: id });
  await withdrawNotifications(context, [getEventKey('contract_reminder', id)]);
  await publishStudentEvents(context, [row]);
}

/** Notifies the payer in the app, with a private link in the WhatsApp or email copy. It replaces an earlier reminder. */
export async function remindPayer(context: UnitContext, id: string): Promise<Document> {
  const row = await getContractRow(context, id);
  assertAcceptable(context, row);
  if (wasRemindedToday(context, row)) {
    throw new ConflictError('contract_reminded_today', `contract ${id} has a reminder on ${context.today}`);
  }
  if (!canReachPayer(row, await canSendMessages(context))) {
    throw new ConflictError(
      'contract_payer_unreachable',
      `the payer of contract ${id} has no login, email or WhatsApp`,
    );
  }
  const { url } = await issueLink(context, row);
  await withdrawNotifications(context, [getEventKey('contract_reminder', id)]);
  await notifyPayer(context, 'contract_reminder', row, { url });
  await updateContractRow(context, id, { remindedAt: context.now });
  return getDocument(context, id);
}
