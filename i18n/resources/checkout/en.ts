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
    unapplied: {
      title: 'The school will contact you',
      message:
        'You were charged {{amount}}, but what you owe had just changed. The school has been told to refund or reassign it.',
    },
    cancelled: {
      title: 'This invoice was cancelled',
      message: 'There is nothing to pay on it. If the school issued a new one, it is under Invoices.',
    },
  },
  transfer: {
    report: 'I’ve paid',
    reported: 'The school will confirm your payment',
    pending: 'You reported a payment. The school is confirming it.',
    declined: 'The school didn’t find the payment you reported. Check with your bank or message the school.',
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
    pixKeyHint: 'CPF, CNPJ, mobile number, email or random key.',
    pixCity: 'City of the account',
    instructionsHint: 'Bank, account number and holder.',
  },
  decline: {
    action: 'Decline',
    title: 'Didn’t the money arrive?',
    message: '{{name}} will see that the school didn’t find the payment of {{amount}}. The amount stays due.',
  },
};
