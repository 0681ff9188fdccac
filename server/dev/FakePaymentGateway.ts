import type { ChargeRequest, ChargeResult, PaymentGateway } from '../src/integrations/paymentGateway.js';

/**
 * The amount selects the result: one that ends in .51 is refused, one that ends in .52 is charged but
 * its first answer is lost, and any other is approved.
 */
export class FakePaymentGateway implements PaymentGateway {
  readonly chargedAmountByKey = new Map<string, string>();

  async charge({ idempotencyKey, amount }: ChargeRequest): Promise<ChargeResult> {
    if (amount.endsWith('.51')) return { status: 'refused' };
    const isRepeat = this.chargedAmountByKey.has(idempotencyKey);
    this.chargedAmountByKey.set(idempotencyKey, amount);
    if (amount.endsWith('.52') && !isRepeat) throw new Error('FakePaymentGateway lost its answer');
    return { status: 'approved', externalRef: `fake-${idempotencyKey}` };
  }
}
