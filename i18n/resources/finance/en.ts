import { correctionTexts } from './corrections/en';
import { expenseTexts } from './expenses/en';
import { invoiceTexts } from './invoices/en';
import { payerTexts } from './payers/en';
import { paymentTexts } from './payments/en';

export const finance = {
  title: 'Finance',
  amount: 'Amount',
  date: 'Date',
  student: 'Student',
  total: 'Total',
  overdue: 'Overdue',
  daysOverdue_one: '{{count}} day overdue',
  daysOverdue_other: '{{count}} days overdue',
  plusFee: '+ {{amount}} fee',
  tabs: {
    invoices: 'Invoices',
    payments: 'Payments',
    expenses: 'Expenses',
  },
  kind: {
    tuition: 'Tuition',
    material: 'Materials',
    other: 'Other',
  },
  status: {
    open: 'Open',
    partial: 'Partial',
    paid: 'Paid',
    cancelled: 'Cancelled',
    renegotiated: 'Renegotiated',
  },
  method: {
    cash: 'Cash',
    pix: 'Pix',
    transfer: 'Transfer',
    card: 'Card',
    online: 'Online',
  },
  balance: {
    upToDate: 'Up to date',
    ofUnpaid: 'of {{amount}}',
  },
  ...invoiceTexts,
  ...paymentTexts,
  ...correctionTexts,
  ...payerTexts,
  ...expenseTexts,
};
