export const finance = {
  invoiceItems: {
    openingBalance: 'Opening balance',
    renegotiation: 'Balance of invoice {{invoiceNumber}}',
    reversal: 'Reversed payment of invoice {{invoiceNumber}}',
  },
  receipt: {
    receipt: 'Receipt',
    student: 'Student',
    receivedOn: 'Received on',
    method: 'Method',
    methods: {
      cash: 'Cash',
      transfer: 'Transfer',
      card: 'Card',
      online: 'Online',
    },
    invoice: 'Invoice',
    description: 'Description',
    installment: 'Installment',
    dueDate: 'Due date',
    lateFee: 'Late fee',
    amount: 'Amount paid',
    total: 'Total received',
    reversed: 'Reversed',
    reversalNotice: 'A reversed payment is not proof of payment and is left out of the total.',
    signature: 'For the school',
  },
};
