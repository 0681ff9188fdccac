import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { setCompanyPhone } from '../../modules/finance/index.js';
import { getCanonicalPhone, getPhoneVariants, setLeadPhone } from '../../modules/leads/index.js';
import {
  applyMessageRevision,
  claimInboundMessage,
  findSenderContacts,
  type NumberChange,
  type SenderEvent,
  type WithUnitId,
} from '../../modules/messaging/index.js';
import { replacePhone } from '../../modules/people/index.js';
import { raiseTask } from '../../modules/tasks/index.js';

/** Moves every record with the previous number to the new one, and tells staff. */
async function applyNumberChange(context: UnitContext, change: NumberChange): Promise<void> {
  const previousPhones = getPhoneVariants(change.previousPhone);
  const contacts = await findSenderContacts(context, previousPhones, null);
  const [contact] = contacts;
  if (!contact || previousPhones.includes(change.phone)) return;

  const phone = getCanonicalPhone(context, change.phone) ?? change.phone;
  await replacePhone(context, previousPhones, phone);
  for (const { id, kind } of contacts) {
    if (kind === 'lead') await setLeadPhone(context, id, phone);
    if (kind === 'company') await setCompanyPhone(context, id, phone);
  }
  const t = getTranslator(context.unit.language, 'messaging', 'numberChangeTask');
  await raiseTask(context, {
    title: t('title', { name: contact.name }),
    note: t('note', { previousPhone: contact.phone, phone }),
    leadId: contact.kind === 'lead' ? contact.id : null,
    studentId: contact.kind === 'student' ? contact.id : null,
  });
}

export async function applySenderEvent(
  baseContext: Context,
  { unitId, providerMessageId, change }: WithUnitId<SenderEvent>,
): Promise<void> {
  await runInTransaction(await createUnitContext(baseContext, unitId), async (context) => {
    if (!(await claimInboundMessage(context, providerMessageId))) return;
    if (change.type === 'number_change') await applyNumberChange(context, change);
    else await applyMessageRevision(context, change);
  });
}
