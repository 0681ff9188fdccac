export interface ChargeRequest {
  /** The gateway charges once per key, and answers a repeat with the first result. */
  idempotencyKey: string;
  amount: string;
  currency: string;
  studentId: string;
  /** Aborts when the server stops waiting for the result. */
  signal: AbortSignal;
}

export type ChargeResult = { status: 'approved'; externalRef: string } | { status: 'refused' };

export interface PaymentGateway {
  /** A rejection means that the outcome is unknown. */
  charge(request: ChargeRequest): Promise<ChargeResult>;
}
