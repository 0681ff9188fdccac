import { addMinutes } from 'date-fns';
import { z } from 'zod';
import { createUnitContext } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { createRecordOnce, type IdempotencyKey } from '../../../http/idempotency.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { ChargeResult, PaymentGateway } from '../../../integrations/paymentGateway.js';
import { enqueueJob, type Job } from '../../../jobs/defineJob.js';
import { assertExpectedAmount, formatCurrency } from '../../../values/money.js';
import { findDebts, recordReceipt } from '../../finance/index.js';
import { raiseTask, resolveTask } from '../../tasks/index.js';
import {
  findUnresolvedAttempt,
  getAttempt,
  insertAttempt,
  updateAttempt,
  type AttemptRow,
} from './attemptQueries.js';
import type { ChargeOutcome, PaymentRequest } from '../schemas.js';
import { priceSelection } from '../selectionService.js';
import { reportDoublePayment } from '../doublePaymentService.js';

const CHARGE_TIMEOUT_MS = 10_000;
const ATTEMPT_CHECK_DELAY_MINUTES = 2;

const attemptReferenceSchema = z.object({ unitId: z.string(), attemptId: z.string() });
type AttemptReference = z.infer<typeof attemptReferenceSchema>;

export const checkAttemptJob: Job<AttemptReference> = {
  name: 'check_payment_attempt',
  payloadSchema: attemptReferenceSchema,
};

function getTaskKey(attempt: AttemptRow): string {
  return `charge_unknown:${attempt.id}`;
}

async function raiseUnknownChargeTask(context: UnitContext, attempt: AttemptRow): Promise<void> {
  const { currency, language } = context.unit;
  const t = getTranslator(language, 'checkout', 'unknownChargeTask');
  const amount = formatCurrency(attempt.amount, currency, language);
  await raiseTask(context, {
    title: t('title', { payerName: attempt.payerName, amount }),
    note: t('note', { reference: attempt.id }),
    studentId: attempt.oldestStudentId,
    deduplicationKey: getTaskKey(attempt),
  });
}

/** Tells staff of an attempt that an instance started and did not finish. */
export async function reportUnfinishedAttempt(
  context: Context,
  { unitId, attemptId }: AttemptReference,
): Promise<void> {
  await runInTransaction(await createUnitContext(context, unitId), async (transaction) => {
    const attempt = await getAttempt(transaction, attemptId);
    if (attempt.status === 'unknown') await raiseUnknownChargeTask(transaction, attempt);
  });
}

/** The unresolved attempt of any of the installments. Throws when it also pays one that the actor may not see. */
export async function findResumableAttempt(
  context: UnitContext,
  installmentIds: string[],
): Promise<{ id: string; amount: string } | undefined> {
  const visibleDebts = await findDebts(context, installmentIds, context.today);
  const attempt = await findUnresolvedAttempt(
    context,
    visibleDebts.map(({ installmentId }) => installmentId),
  );
  if (!attempt || attempt.isVisible) return attempt;
  throw new ConflictError(
    'payment_in_progress',
    'a selected installment is part of an unresolved charge of its payer',
  );
}

/** Returns the attempt's id. An unresolved attempt of any selected installment is reused, and charges once. */
async function startAttempt(
  context: UnitContext,
  { installmentIds, expectedAmount }: PaymentRequest,
): Promise<string> {
  const unresolvedAttempt = await findResumableAttempt(context, installmentIds);
  if (unresolvedAttempt) {
    assertExpectedAmount(unresolvedAttempt.amount, expectedAmount, context.unit.currency);
    return unresolvedAttempt.id;
  }
  const selection = await priceSelection(context, installmentIds);
  assertExpectedAmount(selection.amount, expectedAmount, context.unit.currency);
  const { id } = await insertAttempt(context, selection);
  const runAt = addMinutes(context.now, ATTEMPT_CHECK_DELAY_MINUTES);
  await enqueueJob(context, checkAttemptJob, { unitId: context.unit.id, attemptId: id }, { runAt });
  return id;
}

/** Returns null when the outcome is unknown. */
async function requestCharge(
  context: UnitContext,
  gateway: PaymentGateway,
  attempt: AttemptRow,
): Promise<ChargeResult | null> {
  const { id, amount, oldestStudentId: studentId } = attempt;
  try {
    const signal = AbortSignal.timeout(CHARGE_TIMEOUT_MS);
    return await gateway.charge({
      idempotencyKey: id,
      amount,
      currency: context.unit.currency,
      studentId,
      signal,
    });
  } catch (error) {
    context.logger.warn({ error, attemptId: id }, 'charge outcome is unknown');
    return null;
  }
}

async function applyApprovedCharge(
  context: UnitContext,
  attempt: AttemptRow,
  externalRef: string,
): Promise<void> {
  const { payerId, amount, installmentIds, startedOn: receivedOn } = attempt;
  const input = { payerId, amount, installmentIds, receivedOn, externalRef };
  const receipt = await recordReceipt(context, { ...input, method: 'online', deferIfLocked: true });
  await updateAttempt(context, attempt.id, { status: 'paid', externalRef, receiptId: receipt.id });
  await reportDoublePayment(context, receipt, attempt.oldestStudentId);
}

async function finishAttempt(
  context: UnitContext,
  attempt: AttemptRow,
  result: ChargeResult | null,
): Promise<AttemptRow> {
  // A concurrent request for the same attempt may have finished it while the gateway was answering.
  const currentAttempt = await getAttempt(context, attempt.id);
  if (currentAttempt.status !== 'unknown') return currentAttempt;

  if (!result) {
    await raiseUnknownChargeTask(context, currentAttempt);
    return currentAttempt;
  }
  await resolveTask(context, getTaskKey(attempt));
  if (result.status === 'refused') await updateAttempt(context, attempt.id, { status: 'refused' });
  else await applyApprovedCharge(context, currentAttempt, result.externalRef);
  return getAttempt(context, attempt.id);
}

function toChargeOutcome(attempt: AttemptRow): ChargeOutcome {
  // `unapplied` marks an approved charge of release 0.1.0 that staff were asked to settle by hand.
  const outcome = attempt.status === 'unapplied' ? 'paid' : attempt.status;
  return { ...attempt, outcome, receiptId: attempt.isOwnReceipt ? attempt.receiptId : null };
}

/** Charges the amount due. The attempt is committed before the gateway is called. */
export async function payInstallments(
  context: UnitContext,
  request: PaymentRequest,
  idempotencyKey: IdempotencyKey | undefined,
): Promise<ChargeOutcome> {
  const gateway = context.adapters.paymentGateway;
  if (!gateway) throw new ConflictError('online_payment_unavailable', 'no payment gateway is configured');
  const attemptId = await createRecordOnce(context, idempotencyKey, (transaction) =>
    startAttempt(transaction, request),
  );
  const attempt = await getAttempt(context, attemptId);
  if (attempt.status !== 'unknown') return toChargeOutcome(attempt);
  const result = await requestCharge(context, gateway, attempt);
  return toChargeOutcome(
    await runInTransaction(context, (transaction) => finishAttempt(transaction, attempt, result)),
  );
}
