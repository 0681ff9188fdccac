export {
  matchOverdue,
  selectAmountDue,
  selectUnpaidAmount,
  selectVisibleInstallments,
  type AsOfDate,
} from './amountDueQueries.js';
export { selectOverdueInstallments } from './delinquency/delinquencyQueries.js';
export type { DelinquentStudent } from './delinquency/delinquencySchemas.js';
export { getDelinquencyReport } from './delinquency/delinquencyService.js';
export { calculateDiscount } from './invoices/invoicePlan.js';
export { invoiceStatusSchema, tuitionPreviewSchema } from './invoices/invoiceSchemas.js';
export { cancelUnpaidInvoice, createInvoice } from './invoices/invoiceService.js';
export { findOpeningBalances } from './invoices/invoiceWriteQueries.js';
export { createOpeningBalanceInvoices, type OpeningBalance } from './invoices/openingBalanceService.js';
export {
  createTuitionInvoice,
  createTuitionInvoices,
  previewTuitionInvoice,
} from './invoices/tuitionService.js';
export { recordInvoiceActivity } from './notifications.js';
export { getEligiblePayer } from './payers/payerService.js';
export { moveOpenInvoices } from './payers/studentPayerService.js';
export { findDebts, findStudentDebts } from './payments/debtQueries.js';
export { additionalInstallmentIdsSchema, debtSchema } from './payments/paymentSchemas.js';
export { previewPayment, recordPayment } from './payments/paymentService.js';
