import type { RequestContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { normalizeAmount } from '../../values/money.js';
import { recordActivity } from '../activity/index.js';
import { lockCreditAccounts } from '../orders/index.js';
import { getAccount, isMonthIssued } from './draftService.js';
import { deleteTermsRow, upsertTerms, type Account } from './queries.js';
import type { Terms, TermsInput } from './schemas.js';

/** Issuing runs under the franchisor's unit lock, so the unit's row is what serializes it with a change of terms. */
async function lockAccount(context: RequestContext): Promise<Account> {
  await lockCreditAccounts(context, [context.unit.id]);
  return getAccount(context, context.unit.id);
}

function assertMonthOpen(account: Account, startMonth: string): void {
  if (!isMonthIssued(account, startMonth)) return;
  const message = `startMonth ${startMonth} must be after lastIssuedMonth ${account.lastIssuedMonth}`;
  throw new ConflictError('royalty_month_issued', message);
}

function recordTermsActivity(context: RequestContext): Promise<void> {
  const { id, name } = context.unit;
  return recordActivity(context, {
    type: 'royalty_terms_changed',
    parameters: { unit: name },
    entity: 'unit',
    entityId: id,
  });
}

/** Replaces the terms that start in the same month, and keeps the others. */
export async function setTerms(context: RequestContext, input: TermsInput): Promise<Terms> {
  if (context.unit.id === context.actor.unitId) throw new NotFoundError('franchised unit', context.unit.id);
  const account = await lockAccount(context);
  assertMonthOpen(account, input.startMonth);
  const minimumAmount = normalizeAmount(input.minimumAmount, account.currency, 'minimumAmount');
  const { id } = await upsertTerms(context, { ...input, minimumAmount });
  await recordTermsActivity(context);
  return { ...input, id, minimumAmount };
}

export async function deleteTerms(context: RequestContext, id: string): Promise<void> {
  const account = await lockAccount(context);
  const terms = account.terms.find((candidate) => candidate.id === id);
  if (!terms) throw new NotFoundError('royaltyTerms', id);
  assertMonthOpen(account, terms.startMonth);
  await deleteTermsRow(context, id);
  await recordTermsActivity(context);
}
