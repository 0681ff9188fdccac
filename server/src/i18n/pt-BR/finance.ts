import type { finance as english } from '../en/finance.js';

export const finance: typeof english = {
  voidTask: '{{staffName}} anulou o recibo {{number}} de {{amount}}',
  invoiceItems: {
    openingBalance: 'Saldo inicial',
    renegotiation: 'Saldo da fatura {{invoiceNumber}}',
    reversal: 'Pagamento estornado da fatura {{invoiceNumber}}',
  },
  receipt: {
    receipt: 'Recibo',
    student: 'Aluno',
    receivedOn: 'Recebido em',
    method: 'Forma de pagamento',
    methods: {
      cash: 'Dinheiro',
      pix: 'Pix',
      transfer: 'Transferência',
      card: 'Cartão',
      online: 'Online',
    },
    invoice: 'Fatura',
    description: 'Descrição',
    installment: 'Parcela',
    dueDate: 'Vencimento',
    lateFee: 'Multa',
    amount: 'Valor pago',
    total: 'Total recebido',
    reversed: 'Estornado',
    reversalNotice: 'Um pagamento estornado não vale como comprovante e fica fora do total.',
    signature: 'Pela escola',
  },
};
