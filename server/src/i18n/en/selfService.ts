export const selfService = {
  referredToStaff: 'I can’t do that here. Someone from the school will answer you soon.',
  menu: {
    greeting:
      'Hello, this is {{unitName}}. Choose an option, or write your message and someone from the school will answer.',
    button: 'Options',
    topics: {
      balance: 'What I have to pay',
      lessons: 'Next lessons',
      receipt: 'Last receipt',
      absence: 'Report an absence',
    },
  },
  balance: {
    due: 'To pay for {{names}}: {{amount}}. Next due date: {{date}}.',
    overdue: 'To pay today for {{names}}: {{amount}}. Overdue: {{overdueAmount}}, since {{date}}.',
    nothingDue: 'You have nothing to pay for {{names}}.',
    reported: 'You reported this transfer, and the school will confirm it.',
    pix: 'The Pix code comes in its own message. Copy it into your bank’s app, then send us the proof here.',
    payAtSchool: 'You can pay at the school’s front desk.',
  },
  receipt: {
    none: 'You have no receipts yet.',
    summary: 'Receipt {{number}}: {{amount}}, received on {{date}} ({{method}}).',
    line: '• {{studentName}} · {{description}}, {{installmentNumber}} of {{installmentCount}}: {{amount}}',
  },
  lessons: {
    title: 'Next lessons:',
    none: 'There are no upcoming lessons.',
    cancelled: 'cancelled',
    privateLesson: 'Private lesson',
    absenceReported: 'absence reported',
  },
  absence: {
    question: 'Which lesson will be missed?',
    lessonButton: 'Choose the lesson',
    reported:
      'Noted: {{studentName}} will miss {{className}} on {{time}}. The teacher will see it. You can add the reason, or undo this.',
    reasonButton: 'Reason or undo',
    reasons: {
      sick: 'Sick',
      travel: 'Travelling',
      school: 'School or work',
      other: 'Another reason',
    },
    reasonSaved: 'Thank you. The teacher will see the reason.',
    withdraw: 'Coming after all',
    cancellationRequested:
      'Noted: we have asked the teacher to cancel {{studentName}}’s private lesson on {{time}}. With less than {{noticeHours}} h of notice, it still uses hours. You can add the reason, or undo this.',
    cancellationWithdrawn: 'Undone. We expect {{studentName}} at the private lesson on {{time}}.',
    withdrawn: 'Undone. We expect {{studentName}} at {{className}} on {{time}}.',
  },
};
