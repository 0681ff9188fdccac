import type { UnitContext } from '../../../context.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { recordActivity } from '../../activity/index.js';
import { resolveTask } from '../../tasks/index.js';
import { findPaymentDetails, upsertPaymentDetails } from './detailsQueries.js';
import type { PaymentDetails, PaymentDetailsInput } from './detailsSchemas.js';
import { encodePixCode } from './pixCode.js';
import { parsePixKey } from './pixKey.js';

const PIX_CURRENCY = 'BRL';
/** The key of the task that the migration of pix_key_type raises. */
const PIX_KEY_TASK_KEY = 'pix_key_type';

async function resolvePixKey(
  context: UnitContext,
  input: PaymentDetailsInput,
): Promise<Partial<PaymentDetails>> {
  if (input.pixKey === undefined && input.pixKeyType === undefined) return {};
  const stored = await findPaymentDetails(context);
  const { pixKey = stored.pixKey } = input;
  if (!pixKey) return { pixKey: null, pixKeyType: null };
  return parsePixKey(pixKey, input.pixKeyType ?? (pixKey === stored.pixKey ? stored.pixKeyType : null));
}

export async function patchPaymentDetails(
  context: UnitContext,
  input: PaymentDetailsInput,
): Promise<PaymentDetails> {
  const details = await upsertPaymentDetails(context, { ...input, ...(await resolvePixKey(context, input)) });
  if (details.pixKey && !details.pixCity) {
    throw new InvalidFieldError('pixCity', 'required', 'pixCity is required with pixKey');
  }
  if (!details.pixKey || details.pixKeyType) await resolveTask(context, PIX_KEY_TASK_KEY);
  const { id, name } = context.unit;
  await recordActivity(context, {
    type: 'payment_details_updated',
    parameters: { name },
    entity: 'unit',
    entityId: id,
  });
  return details;
}

/** Clears the fields that the input omits. */
export function savePaymentDetails(
  context: UnitContext,
  { transferInstructions = null, pixKey = null, pixKeyType = null, pixCity = null }: PaymentDetailsInput,
): Promise<PaymentDetails> {
  return patchPaymentDetails(context, { transferInstructions, pixKey, pixKeyType, pixCity });
}

/** How a payer transfers `amount` to the unit. */
export async function getTransferOptions(
  context: UnitContext,
  amount: string,
): Promise<{ transferInstructions: string | null; pixCode: string | null }> {
  const { transferInstructions, pixKey, pixKeyType, pixCity, legalName } = await findPaymentDetails(context);
  const recipientName = legalName ?? context.unit.name;
  const pixCode =
    pixKey && pixKeyType && pixCity && context.unit.currency === PIX_CURRENCY
      ? encodePixCode({ key: pixKey, recipientName, city: pixCity, amount })
      : null;
  return { transferInstructions, pixCode };
}
