export const documents = {
  blockedContract: {
    title: 'Complete the contract for {{studentName}}',
    missingFields: 'Missing',
    templateTooComplex:
      'The default template is too complex to fill in. Replace its file, then generate the contract.',
    unknownTags: 'The template has fields that cannot be filled in. Open it in Documents to correct them.',
    otherField: 'other details',
    fields: {
      student: {
        docId: "student's ID",
        birthDate: 'birth date',
        phone: "student's phone",
        email: "student's email",
        address: "student's address",
        guardianName: 'guardian',
      },
      payer: {
        docId: "payer's ID",
        phone: "payer's phone",
        email: "payer's email",
      },
      unit: {
        legalName: "school's legal name",
        taxId: "school's tax ID",
        address: "school's address",
        phone: "school's phone",
      },
      class: {
        room: 'room',
        schedule: 'class schedule',
      },
      enrolment: {
        total: 'tuition price',
        installmentCount: 'installment count',
      },
      installments: 'tuition invoice',
    },
  },
  linkMessage:
    'Hello! Here is the contract for {{studentName}} at {{unitName}}. You can read and accept it on your phone. The link is only for you and works for {{dayCount}} days: {{url}}',
  terms: {
    course: 'Course',
    dates: 'Dates',
    lessons: 'Lessons',
    tuition: 'Tuition',
    payer: 'Payer',
  },
  page: {
    fullName: 'Your full name',
    agreement: 'I am 18 or older, have read this contract and accept it.',
    accept: 'Accept',
    recordNotice: 'We record your name, the time and your IP address.',
    invalidForm: 'Type your full name and tick the box.',
    acceptedTitle: 'Contract accepted',
    downloadRecord: 'Download the acceptance record',
    downloadContract: 'Download the contract',
    expiredTitle: 'This link no longer works',
    expiredMessage: 'It has expired, or the contract has changed. Ask the school for a new link.',
  },
  record: {
    title: 'Acceptance record',
    student: 'Student',
    acceptance: 'Acceptance',
    acceptedBy: 'Accepted by',
    acceptedAt: 'Date and time',
    method: 'How',
    methods: {
      portal: 'Signed in to the app',
      link: 'Through a private link',
      desk: 'In person, on the school’s phone',
      paper: 'Signed paper copy',
    },
    account: 'Account',
    staffMember: 'Attended by',
    ipAddress: 'IP address',
    file: 'The accepted file',
    hashNote: 'The SHA-256 code identifies the exact file. Any change to the file gives a different code.',
    statusNotes: {
      void: 'This contract was later made void.',
      superseded: 'This contract was later replaced.',
    },
  },
  starter: {
    title: 'Enrolment contract',
    openingClauses: [
      {
        heading: '1. Parties',
        text: '{{unit.name}} (the school) and {{payer.fullName}}, ID {{payer.docId}} (the payer), agree to the enrolment of {{student.fullName}} (the student).',
      },
      {
        heading: '2. Course',
        text: 'The student joins {{class.name}}, level {{class.level}}, from {{enrolment.startDate}} to {{enrolment.endDate}}. Lessons are on {{class.schedule}}.',
      },
      {
        heading: '3. Tuition',
        text: 'Tuition is {{enrolment.total}}, payable as follows. Books are charged separately.',
      },
    ],
    columnHeadings: ['Installment', 'Due date', 'Amount'],
    closingClauses: [
      {
        heading: '4. Attendance and certificate',
        text: "A student who meets the school's minimum attendance and passing grade receives a certificate.",
      },
      {
        heading: '5. Cancellation',
        text: 'Either party may end this contract by written notice, including a message to the school. Tuition is owed up to the last day of the enrolment, with any cancellation fee that the school announced before acceptance. Anything paid beyond that is refunded or kept as credit. A payer who accepted away from the school keeps any legal right to withdraw.',
      },
      {
        heading: '6. Personal data',
        text: 'The school uses the data in this contract only to teach, bill and contact the student and the payer.',
      },
      {
        heading: '7. A child’s data',
        text: 'If the student is under 18, their parent or legal guardian consents to the school keeping their details, attendance, grades and work, only for their education and in their best interest. The parent or guardian may ask to see, correct or erase them at any time.',
      },
      {
        heading: '8. WhatsApp messages',
        text: 'The payer agrees to receive messages about lessons and payments by WhatsApp, and can stop them at any time by replying STOP or telling the school.',
      },
      {
        heading: '9. Electronic acceptance',
        text: 'The parties agree that accepting this contract in the school’s app, through a private link or on the school’s phone has the same effect as signing it. The school records the name, time, IP address and the file’s SHA-256 code, and both parties can download that record.',
      },
    ],
  },
};
