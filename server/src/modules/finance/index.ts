export {
  findTuitionInstallments,
  moveTuitionInvoices,
  sumStudentCharges,
  type TuitionInstallmentRow,
} from './adjustments/tuitionChangeQueries.js';
export { reduceTuition, undoTuitionChange, waiveEnrolmentFee } from './adjustments/tuitionChangeService.js';
export {
  cancelEnrolmentInvoices,
  raiseTuition,
  undoTuitionRaise,
} from './adjustments/tuitionRaiseService.js';
export {
  matchOverdue,
  selectAmountDue,
  selectLateFee,
  selectUnpaidAmount,
  selectVisibleInstallments,
  type AsOfDate,
} from './amountDueQueries.js';
export { buildAgreedPlan } from './billing/agreedPlan.js';
export { raiseInvoiceTask, resolveInvoiceTask } from './billing/invoiceTaskService.js';
export { findUninvoicedEnrolments } from './billing/tuitionQueries.js';
export { billNewEnrolment, billNewEnrolments, planFirstInvoice } from './billing/tuitionService.js';
export { selectOverdueInstallments } from './delinquency/delinquencyQueries.js';
export type { DelinquentStudent } from './delinquency/delinquencySchemas.js';
export { getDelinquencyReport } from './delinquency/delinquencyService.js';
export {
  createExpense,
  createStatementExpenses,
  deleteExpense,
  deleteStatementExpense,
} from './expenses/expenseService.js';
export { assertCanLowerDebt } from './financeAccess.js';
export { getInvoice } from './invoices/invoiceReadService.js';
export {
  createInvoiceSchema,
  invoiceDetailSchema,
  invoicePlanSchema,
  invoiceStatusSchema,
  previewInvoiceSchema,
  tuitionPreviewSchema,
  type CreateInvoiceInput,
  type InvoiceDetail,
  type InvoicePlan,
} from './invoices/invoiceSchemas.js';
export { cancelUnpaidInvoice, createInvoice, previewInvoice } from './invoices/invoiceService.js';
export {
  cancelOpeningBalanceInvoices,
  createOpeningBalanceInvoices,
  type OpeningBalance,
} from './invoices/openingBalanceService.js';
export { postponeInstallments } from './invoices/postponementService.js';
export { publishInstallmentEvents, recordInvoiceActivity } from './notifications.js';
export { applyCredit } from './payers/creditService.js';
export { setCompanyOptOut, setCompanyPhone } from './payers/payerQueries.js';
export { payerInstallmentSchema, payerKindSchema } from './payers/payerSchemas.js';
export { getEligiblePayer, getPayerSummary, toPayerInstallment } from './payers/payerService.js';
export { moveOpenInvoices } from './payers/studentPayerService.js';
export {
  findDebts,
  findPayerDebts,
  findPortalDebts,
  findStudentDebts,
  type DebtRow,
} from './payments/debtQueries.js';
export {
  additionalInstallmentIdsSchema,
  debtSchema,
  deferIfLockedSchema,
  paymentMethodSchema,
} from './payments/paymentSchemas.js';
export { findReceiptPayments } from './payments/paymentQueries.js';
export { assertPayable } from './payments/paymentService.js';
export { recordLockChange, resolveOpenDate } from './periodLock.js';
export { capOverdueRate } from './rateCapQueries.js';
export { correctReceipt } from './receipts/correctionService.js';
export { sumAmountsDue } from './receipts/receiptPlan.js';
export { getReceipt } from './receipts/receiptReadService.js';
export { receiptSchema, type Receipt } from './receipts/receiptSchemas.js';
export {
  previewReceipt,
  recordReceipt,
  recordReceipts,
  type BatchReceiptInput,
} from './receipts/receiptService.js';
