import { isDeepStrictEqual } from 'node:util';
import { runInTransaction, type RequestContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { enqueueSecurityNotices, verifyCurrentPassword } from '../../auth/index.js';
import { raiseTasks } from '../../tasks/index.js';
import { findOtherDetailsManagers, findPaymentDetails } from './detailsQueries.js';
import type { PaymentDetails } from './detailsSchemas.js';

async function notifyOtherAdmins(context: RequestContext): Promise<void> {
  const { actor, unit } = context;
  const admins = await findOtherDetailsManagers(context);
  const parameters = { name: actor.displayName, unitName: unit.name };
  const title = getTranslator(unit.language, 'security')('paymentDetailsTask', parameters);
  await raiseTasks(
    context,
    admins.map(({ id }) => ({ title, assigneeId: id, isPrivate: true, permission: 'paymentDetails.manage' })),
  );
  await enqueueSecurityNotices(context, 'paymentDetailsChanged', admins, parameters);
}

/** Runs `writeDetails` once `currentPassword` is verified, and notifies the unit's other admins if it changed a value. */
export async function changePaymentDetails(
  context: RequestContext,
  currentPassword: string,
  writeDetails: (transaction: RequestContext) => Promise<PaymentDetails>,
): Promise<PaymentDetails> {
  await verifyCurrentPassword(context, currentPassword);
  return runInTransaction(context, async (transaction) => {
    const previousDetails = await findPaymentDetails(transaction);
    const details = await writeDetails(transaction);
    if (!isDeepStrictEqual(await findPaymentDetails(transaction), previousDetails))
      await notifyOtherAdmins(transaction);
    return details;
  });
}
