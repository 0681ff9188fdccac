import { addMinutes } from 'date-fns';
import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { createRecordOnce, type IdempotencyKey } from '../../http/idempotency.js';
import { getTranslator } from '../../i18n/translator.js';
import type { ChargeResult, PaymentGateway } from '../../integrations/paymentGateway.js';
import { enqueueJob, type Job } from '../../jobs/defineJob.js';
import { assertExpectedAmount, formatCurrency } from '../../values/money.js';
import { recordPayment } from '../finance/index.js';
import { raiseTask, resolveTask } from '../tasks/index.js';
import {
  findUnresolvedAttempt,
  getAttempt,
  insertAttempt,
  updateAttempt,
  type AttemptRow,
} from './queries.js';
import type { ChargeOutcome, PaymentRequest } from './schemas.js';
import { getInstallmentIds, priceSelection } from './selectionService.js';

const CHARGE_TIMEOUT_MS = 10_000;
const ATTEMPT_CHECK_DELAY_MINUTES = 2;

const attemptReferenceSchema = z.object({ unitId: z.string(), attemptId: z.string() });
type AttemptReference = z.infer<typeof attemptReferenceSchema>;

export const checkAttemptJob: Job<AttemptReference> = {
  name: 'check_payment_attempt',
  payloadSchema: attemptReferenceSchema,
};

type ChargeTaskReason = 'unknown' | 'unapplied';

function getTaskKey(attempt: AttemptRow, reason: ChargeTaskReason): string {
  return `charge_${reason}:${attempt.id}`;
}

async function raiseChargeTask(
  context: UnitContext,
  attempt: AttemptRow,
  reason: ChargeTaskReason,
): Promise<void> {
  const { currency, language } = context.unit;
  const t = getTranslator(language, 'checkout', 'chargeTasks');
  const amount = formatCurrency(attempt.amount, currency, language);
  await raiseTask(context, {
    title: t(`${reason}.title`, { studentName: attempt.studentName, amount }),
    note: t(`${reason}.note`, { reference: attempt.externalRef ?? attempt.id }),
    studentId: attempt.studentId,
    deduplicationKey: getTaskKey(attempt, reason),
  });
}

/** Tells staff of an attempt that an instance started and did not finish. */
export async function reportUnfinishedAttempt(
  context: Context,
  { unitId, attemptId }: AttemptReference,
): Promise<void> {
  await runInTransaction(await createUnitContext(context, unitId), async (transaction) => {
    const attempt = await getAttempt(transaction, attemptId);
    if (attempt.status === 'unknown') await raiseChargeTask(transaction, attempt, 'unknown');
  });
}

/** Returns the attempt's id. An unresolved attempt of any selected installment is reused, and charges once. */
async function startAttempt(
  context: UnitContext,
  { expectedAmount, ...selection }: PaymentRequest,
): Promise<string> {
  const unresolvedAttempt = await findUnresolvedAttempt(context, getInstallmentIds(selection));
  const charge = unresolvedAttempt ?? (await priceSelection(context, selection));
  assertExpectedAmount(charge.amount, expectedAmount, context.unit.currency);
  if (unresolvedAttempt) return unresolvedAttempt.id;
  const { id } = await insertAttempt(context, charge);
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
  const { id, amount, studentId } = attempt;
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
  const input = {
    amount: attempt.amount,
    method: 'online',
    externalRef,
    receivedOn: attempt.startedOn,
    additionalInstallmentIds: attempt.additionalInstallmentIds,
  } as const;
  try {
    const payment = await recordPayment(context, attempt.installmentId, input);
    await updateAttempt(context, attempt.id, { status: 'paid', externalRef, paymentId: payment.id });
  } catch (error) {
    // recordPayment refuses before it writes, so the transaction is still usable.
    if (!(error instanceof ConflictError)) throw error;
    await updateAttempt(context, attempt.id, { status: 'unapplied', externalRef });
    await raiseChargeTask(context, { ...attempt, externalRef }, 'unapplied');
  }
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
    await raiseChargeTask(context, currentAttempt, 'unknown');
    return currentAttempt;
  }
  await resolveTask(context, getTaskKey(attempt, 'unknown'));
  if (result.status === 'refused') await updateAttempt(context, attempt.id, { status: 'refused' });
  else await applyApprovedCharge(context, currentAttempt, result.externalRef);
  return getAttempt(context, attempt.id);
}

function toChargeOutcome({ status, amount, paymentId }: AttemptRow): ChargeOutcome {
  return { outcome: status, amount, paymentId };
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
