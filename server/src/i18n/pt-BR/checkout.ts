import type { checkout as english } from '../en/checkout.js';

export const checkout: typeof english = {
  unknownChargeTask: {
    title: 'Conferir pagamento online de {{amount}} de {{payerName}}',
    note: 'O provedor de pagamentos não respondeu. Consulte a cobrança antes de receber esta parcela de novo. ({{reference}})',
  },
  doublePaymentTask: {
    title: '{{payerName}} pagou {{amount}} que já não eram devidos',
    note: 'O valor está no recibo {{receiptNumber}} e foi para as outras parcelas ou virou crédito. Devolva-o se a pessoa preferir.',
  },
};
