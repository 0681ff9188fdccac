import { correctionTexts } from './corrections/es';
import type { finance as english } from './en';
import { expenseTexts } from './expenses/es';
import { invoiceTexts } from './invoices/es';
import { payerTexts } from './payers/es';
import { paymentTexts } from './payments/es';

export const finance: typeof english = {
  title: 'Finanzas',
  amount: 'Importe',
  date: 'Fecha',
  student: 'Alumno',
  total: 'Total',
  overdue: 'Vencido',
  daysOverdue_one: '{{count}} día de atraso',
  daysOverdue_other: '{{count}} días de atraso',
  plusFee: '+ {{amount}} recargo',
  tabs: {
    invoices: 'Facturas',
    payments: 'Pagos',
    expenses: 'Gastos',
  },
  kind: {
    tuition: 'Curso',
    material: 'Material',
    other: 'Otros',
  },
  status: {
    open: 'Pendiente',
    partial: 'Parcial',
    paid: 'Pagada',
    cancelled: 'Anulada',
    renegotiated: 'Renegociada',
  },
  method: {
    cash: 'Efectivo',
    pix: 'Pix',
    transfer: 'Transferencia',
    card: 'Tarjeta',
    online: 'En línea',
  },
  balance: {
    upToDate: 'Al día',
    ofUnpaid: 'de {{amount}}',
  },
  ...invoiceTexts,
  ...paymentTexts,
  ...correctionTexts,
  ...payerTexts,
  ...expenseTexts,
};
