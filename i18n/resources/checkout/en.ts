export const checkout = {
  pay: {
    action: 'Pay',
    title: 'Payment',
    submit: 'Pay {{amount}}',
    methods: {
      online: 'Pay online',
      transfer: 'Transfer',
    },
    onlineHint: 'The school receives it at once, and you get a receipt.',
    checkAgain: 'Check again',
    unconfirmed: 'Your payment of {{amount}} is not confirmed yet. Check it before paying another way.',
    confirming: {
      title: 'Confirming your payment',
      message: 'This usually takes a few seconds.',
    },
    paid: {
      title: 'Paid',
      message: 'Your payment of {{amount}} has reached the school. Thank you.',
    },
    alreadyPaid: {
      title: 'Already paid',
      message: 'The school has already recorded a payment. Your balance and receipts are under Invoices.',
    },
    refused: {
      title: 'Payment refused',
      message: 'You were not charged. Try again, or pay another way.',
    },
    unknown: {
      title: 'Not confirmed yet',
      message: 'We didn’t get an answer in time. Checking again never charges you twice.',
    },
    paidTwice:
      'The school has your payment. {{amount}} of it was no longer due, so it goes towards your next installments. Ask the school if you prefer a refund.',
    inProgress: {
      title: 'A payment is being confirmed',
      message:
        'Whoever pays for you has already started paying this installment. There is no need to pay it again.',
    },
    cancelled: {
      title: 'This invoice was cancelled',
      message: 'There is nothing to pay on it. If the school issued a new one, it is under Invoices.',
    },
  },
  transfer: {
    report: 'I’ve paid',
    reported: 'Transfer reported',
    reportedHint: 'You get your receipt once the school finds it at the bank. A photo of the proof helps.',
    showDetails: 'Show payment details',
    open: 'You reported {{amount}} on {{date}}. The school is confirming it.',
    reportedByPayer: 'A transfer was reported. The school is confirming it.',
    declined:
      'The school didn’t find the payment of {{amount}} you reported. Check with your bank or message the school.',
    noDetails: 'Pay at the front desk, or ask the school for its bank details.',
    bankTransfer: 'Bank transfer',
    qrCode: 'Pix QR code',
    pixHint: 'Paste the code in your bank’s app, or scan it. It has the exact amount.',
    copyPix: 'Copy Pix code',
    copyDetails: 'Copy details',
    copied: 'Copied',
  },
  details: {
    title: 'Transfer details',
    subtitle: 'How students pay from the app',
    explanation:
      'Students see these when they tap Pay. When one reports a transfer, you confirm it from Home.',
    pixKey: 'Pix key',
    keyType: 'Type of Pix key',
    keyTypes: {
      cnpj: 'CNPJ',
      cpf: 'CPF',
      phone: 'Mobile number',
      email: 'Email',
      random: 'Random key',
    },
    savedKey: 'Families pay to this key. {{type}}: {{key}}',
    keySaved: 'Pix key saved as {{key}}',
    unconfirmedKey:
      '{{key}} could be a CPF or a mobile number. Choose its type and save. Until then, families get no Pix code.',
    pixCity: 'City of the account',
    instructionsHint: 'Bank, account number and holder.',
  },
  lines: {
    count_one: '{{count}} installment',
    count_other: '{{count}} installments',
    dueOn: 'Due {{date}}',
    lateFee: 'incl. {{amount}} fee',
    choose: 'Choose installments',
  },
  proof: {
    add: 'Add proof',
    replace: 'Replace proof',
    sent: 'Proof sent to the school',
    enlarge: 'Enlarge the proof',
    reduce: 'Reduce the proof',
  },
  pending: {
    transfer: 'A transfer of {{amount}}, reported on {{date}}, is waiting for an answer.',
    charge:
      'An online payment of {{amount}} from {{date}} is not confirmed. Check with the provider before taking it again.',
    transferLabel: 'Transfer reported',
    chargeLabel: 'Charge not confirmed',
    review: 'Review',
    loadFailed: 'Couldn’t check for reported transfers.',
  },
  review: {
    needsAdmin: 'This amount or date would lower the late fee, which only an admin can do.',
    title: 'Reported transfer',
    amount: 'Amount at the bank',
    receivedOn: 'Date at the bank',
    creditAmount: 'Becomes credit',
    waivedLateFee: 'Late fee waived',
    remainingAmount: 'Still owed',
    confirm: 'Confirm transfer',
    confirmed: 'Transfer confirmed. Receipt {{number}}',
  },
  close: {
    action: 'Already recorded',
    title: 'Is this transfer already recorded?',
    message: 'The report of {{amount}} from {{name}} is closed, and no money is added.',
  },
  decline: {
    action: 'Decline',
    title: 'Didn’t the money arrive?',
    message: '{{name}} will see that the school didn’t find the payment of {{amount}}. The amount stays due.',
  },
};
