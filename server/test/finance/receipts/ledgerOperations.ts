import { expect } from 'vitest';
import { payTestInstallments, reportTestPayment } from '../../factories/checkout.js';
import { readBody } from '../../support/testClient.js';
import { TODAY } from '../financeFixture.js';
import { toAmount, toCents } from '../ledgerModel.js';
import { reason } from './familyFixture.js';

// Each operation sends one request, and adds the money that it moves to `ledger.entries`, in integer cents.

function pickItem(items, { targetIndex }) {
  return items[targetIndex % items.length];
}

function calculateShare(cents: number, { sharePct }) {
  return Math.max(1, Math.floor((cents * sharePct) / 100));
}

export async function listInvoices({ admin }) {
  return (await readBody(admin.get('/invoices').query({ limit: 200 }))).items;
}

async function pickInstallment(ledger, operation) {
  const invoice = pickItem(await listInvoices(ledger), operation);
  return { ...pickItem(invoice.installments, operation), invoice };
}

function addReceipt(ledger, id: string, cents: number, date: string) {
  ledger.receipts.push({ id, cents, remainingCents: cents, date });
  ledger.entries.push({ date, cents });
}

async function applyReceipt(ledger, operation) {
  const { cents, receivedOn, isAlternative } = operation;
  const { id, invoice } = await pickInstallment(ledger, operation);
  const overrides = {
    payerId: invoice.payerId,
    receivedOn,
    installmentIds: isAlternative ? [id] : undefined,
  };
  addReceipt(ledger, (await ledger.recordReceipt(toAmount(cents), overrides)).id, cents, receivedOn);
}

async function applyPayment(ledger, operation) {
  const { id, outstanding, amountDue } = await pickInstallment(ledger, operation);
  const cents = calculateShare(toCents(amountDue), operation);
  const request = ledger.admin.post(`/installments/${id}/payments`, {
    amount: toAmount(cents),
    method: 'pix',
  });
  const { body } = await request.expect(outstanding ? 201 : 409);
  if (outstanding) addReceipt(ledger, body.receiptId, cents, TODAY);
}

async function applyCorrection(ledger, operation) {
  const receipt = pickItem(ledger.receipts, operation);
  if (!receipt) return;
  const { type: kind, isAlternative: reopensDebt } = operation;
  const action = { void: 'void', refund: 'refunds', reversal: 'reverse' }[kind];
  const cents =
    kind === 'refund' ? calculateShare(receipt.remainingCents, operation) : receipt.remainingCents;
  const body = { kind, amount: toAmount(cents), reopensDebt };
  if (receipt.remainingCents < (kind === 'void' ? receipt.cents : 1)) {
    await ledger.postCorrection(receipt, action, body).expect(409);
    return;
  }
  const preview = await readBody(ledger.admin.post(`/receipts/${receipt.id}/correction-preview`, body));
  const { payerId } = await readBody(ledger.postCorrection(receipt, action, body));
  expect(await ledger.getBalance(payerId)).toEqual(preview.balance);
  receipt.remainingCents -= cents;
  ledger.entries.push({ date: kind === 'void' ? receipt.date : TODAY, cents: -cents });
}

async function applyAdjustment(ledger, operation) {
  const { id, amount, invoice } = await pickInstallment(ledger, operation);
  const cents = calculateShare(toCents(amount), operation);
  const isAllowed = invoice.status !== 'cancelled' && cents <= toCents(amount);
  const request = ledger.admin.post(`/installments/${id}/adjustments`, { amount: toAmount(cents), reason });
  const { body } = await request.expect(isAllowed ? 201 : 409);
  if (isAllowed) expect(toCents(body.total)).toBe(toCents(invoice.total) - cents);
}

async function applyInvoice(ledger, operation) {
  const terms = { amount: toAmount(operation.cents), installmentCount: 3, firstDueDate: operation.dueDate };
  await ledger.createInvoice(terms, pickItem(ledger.students, operation));
}

async function applyCancellation(ledger, operation) {
  const { id } = pickItem(await listInvoices(ledger), operation);
  await ledger.admin.post(`/invoices/${id}/cancel`).expect(200);
}

async function applyRenegotiation(ledger, operation) {
  const { id, amountDue } = pickItem(await listInvoices(ledger), operation);
  const request = ledger.admin.post(`/invoices/${id}/renegotiate`, {
    waiveLateFees: operation.isAlternative,
  });
  await request.expect(toCents(amountDue) > 0 ? 201 : 409);
}

async function applyPayerChange(ledger, operation) {
  const body = { payerId: pickItem(ledger.payerIds, operation), moveOpenInvoices: operation.isAlternative };
  await ledger.admin.put(`/students/${ledger.bruno.id}/payer`, body).expect(200);
}

async function applyRateChange({ admin }, { sharePct, isAlternative }) {
  const rate = isAlternative ? 'monthlyInterestPct' : 'lateFeePct';
  await admin.patch('/settings', { [rate]: sharePct / 10 }).expect(200);
}

async function applyTransfer(ledger, operation) {
  const { cents, receivedOn } = operation;
  const { id, outstanding, invoice } = await pickInstallment(ledger, operation);
  if (!outstanding || invoice.payerId !== ledger.payerId) return;
  const notice = await reportTestPayment(ledger.guardian, [id]);
  const body = { amount: toAmount(cents), receivedOn };
  const receipt = await readBody(ledger.admin.post(`/payment-notices/${notice.id}/confirm`, body));
  addReceipt(ledger, receipt.id, cents, receivedOn);
}

async function applyOnlinePayment(ledger, operation) {
  const { id, outstanding, amountDue, invoice } = await pickInstallment(ledger, operation);
  if (!outstanding || invoice.payerId !== ledger.payerId) return;
  // FakePaymentGateway does not approve these amounts.
  if (/\.5[12]$/.test(amountDue)) return;
  const { receiptId } = await readBody(payTestInstallments(ledger.guardian, [id]));
  addReceipt(ledger, receiptId, toCents(amountDue), TODAY);
}

export const operationHandlers = {
  receipt: applyReceipt,
  payment: applyPayment,
  void: applyCorrection,
  refund: applyCorrection,
  reversal: applyCorrection,
  adjustment: applyAdjustment,
  invoice: applyInvoice,
  cancellation: applyCancellation,
  renegotiation: applyRenegotiation,
  payerChange: applyPayerChange,
  rateChange: applyRateChange,
  transfer: applyTransfer,
  onlinePayment: applyOnlinePayment,
};
