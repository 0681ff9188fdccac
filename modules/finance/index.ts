export { InvoiceCard } from './components/invoices/InvoiceCard';
export { InvoiceStatusBadge } from './components/invoices/InvoiceStatusBadge';
export { ReportedTransferSheet } from './components/notices/ReportedTransferSheet';
export { AmountCard } from './components/payments/AmountCard';
export { InstallmentPayButton, PayButton } from './components/payments/PayButton';
export { StudentFinanceTab } from './components/StudentFinanceTab';
export { StudentOverdueTile } from './components/StudentOverdueTile';
export { useShareReceipt } from './hooks/useShareReceipt';
export { isInvoiceOutstanding, isPositiveAmount } from './invoiceLabels';
