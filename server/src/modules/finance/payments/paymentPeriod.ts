import { assertPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import type { Period } from '../../../values/dates.js';
import type { PaymentFilter } from './paymentSchemas.js';

/** Several days add up to revenue, so they need the permission to read it. */
export function resolvePaymentPeriod(context: UnitContext, filter: PaymentFilter): Required<Period> {
  const { date = context.today, to = date, from = to } = filter;
  if (to < from) throw new InvalidFieldError('to', 'before_start', `to ${to} is before from ${from}`);
  if (from !== to) assertPermission(context.actor, 'revenue.read');
  return { from, to };
}
