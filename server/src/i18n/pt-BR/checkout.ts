import type { checkout as english } from '../en/checkout.js';

export const checkout: typeof english = {
  chargeTasks: {
    unknown: {
      title: 'Conferir pagamento online de {{amount}} de {{studentName}}',
      note: 'O provedor de pagamentos não respondeu. Consulte a cobrança antes de receber esta parcela de novo. ({{reference}})',
    },
    unapplied: {
      title: 'Devolver ou realocar {{amount}} pagos online por {{studentName}}',
      note: 'A cobrança foi aprovada depois que a parcela já estava paga ou cancelada. ({{reference}})',
    },
  },
};
