import { correctionTexts } from './corrections/pt-BR';
import type { finance as english } from './en';
import { expenseTexts } from './expenses/pt-BR';
import { invoiceTexts } from './invoices/pt-BR';
import { payerTexts } from './payers/pt-BR';
import { paymentTexts } from './payments/pt-BR';

export const finance: typeof english = {
  title: 'Financeiro',
  amount: 'Valor',
  date: 'Data',
  student: 'Aluno',
  total: 'Total',
  overdue: 'Em atraso',
  daysOverdue_one: '{{count}} dia de atraso',
  daysOverdue_other: '{{count}} dias de atraso',
  plusFee: '+ {{amount}} multa',
  tabs: {
    invoices: 'Faturas',
    payments: 'Pagamentos',
    expenses: 'Despesas',
  },
  kind: {
    tuition: 'Curso',
    material: 'Material',
    other: 'Outros',
  },
  status: {
    open: 'Em aberto',
    partial: 'Parcial',
    paid: 'Paga',
    cancelled: 'Cancelada',
    renegotiated: 'Renegociada',
  },
  method: {
    cash: 'Dinheiro',
    pix: 'Pix',
    transfer: 'Transferência',
    card: 'Cartão',
    online: 'Online',
  },
  balance: {
    upToDate: 'Em dia',
    ofUnpaid: 'de {{amount}}',
  },
  ...invoiceTexts,
  ...paymentTexts,
  ...correctionTexts,
  ...payerTexts,
  ...expenseTexts,
};
