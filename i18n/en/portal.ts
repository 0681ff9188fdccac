export const portal = {
  noStudents: {
    title: 'No students linked',
    message: 'Ask the school to link your children to this account.',
  },
  messageSchool: 'Message the school',
  home: {
    greeting: 'Hi, {{name}}',
    nextLesson: 'Next lesson',
    noLesson: 'No lessons scheduled',
    minutes: '{{minutes}} min',
    balanceDue: 'Balance due',
    nothingDue: 'Nothing to pay',
    dueToday: 'Due today',
    dueIn_one: 'Due tomorrow',
    dueIn_other: 'Due in {{count}} days',
    overdueInstallments: '{{count}} installments overdue',
    attendance: 'Attendance',
    grade: 'Grade so far',
    latestGrades: 'Latest grades',
    noGrades: 'No grades yet',
    noGradesHint: 'They appear as soon as the teacher enters them.',
    comingLessons: 'Coming lessons',
  },
  transcript: {
    title: 'Transcript',
  },
  invoices: {
    title: 'Invoices',
    toPay: 'To pay',
    settled: 'Closed',
    emptyTitle: 'No invoices yet',
    emptyMessage: 'Tuition and books appear here when the school bills them.',
  },
  pay: {
    action: 'Pay',
    title: 'Payment',
    submit: 'Pay {{amount}}',
    installmentDue: 'Installment, due {{date}}',
    lateFee: 'Late fee',
    methods: {
      online: 'Pay online',
      transfer: 'Transfer',
    },
    onlineHint: 'The installment is settled at once, and you get a receipt.',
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
      title: 'This installment is paid',
      message: 'There is nothing more to pay. The receipt is under Invoices.',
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
        'You were charged {{amount}}, but this installment had just been settled. The school has been told to refund or reassign it.',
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
    pixHint: 'Scan it, or paste the code in your bank’s app. It has the exact amount.',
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
    message:
      '{{name}} will see that the school didn’t find the payment of {{amount}}. The installment stays due.',
  },
};
