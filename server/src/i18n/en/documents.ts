export const documents = {
  blockedContract: {
    title: 'Complete the contract for {{studentName}}',
    missingFields: 'Missing',
    templateTooComplex:
      'The default template is too complex to fill in. Replace its file, then generate the contract.',
    unknownTags: 'Unknown tags in the template',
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
        text: 'Either party may end this contract by written notice. Installments due before the notice remain payable.',
      },
      {
        heading: '6. Personal data',
        text: 'The school uses the data in this contract only to teach, bill and contact the student and the payer.',
      },
    ],
  },
};
