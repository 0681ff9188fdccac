export const terms = {
  reassignmentTask: {
    title: 'Reassign the lessons of {{teacherName}}',
    lessons: '{{className}}: {{dates}}',
    manyLessons: '{{className}}: {{dates}} and {{otherCount}} more',
  },
  invoiceTask: {
    title: 'Invoice the tuition of {{name}}',
    note: 'The seat in {{className}} was accepted. Auto-collect is off, so no invoice was issued.',
  },
  verification: {
    valid: {
      title: 'This certificate is genuine',
      message: 'The school issued it, and it is still valid. Check that your copy says the same.',
    },
    replaced: {
      title: 'This certificate was replaced',
      message: 'The school has issued a corrected one. Ask its holder for the new copy.',
    },
    withdrawn: {
      title: 'This certificate was withdrawn',
      message: 'It is not valid at present. Ask the school for more information.',
    },
    unknown: {
      title: 'Certificate not found',
      message: 'We have no record of it. Scan the code again, or ask the school.',
    },
  },
  certificate: {
    scanToVerify: 'Scan to verify',
    title: 'Certificate of completion',
    introduction: 'This certifies that',
    finalGrade: 'Final grade',
    attendance: 'Attendance',
    management: 'School management',
    course: 'has passed {{className}}, level {{level}}, a course of {{hours}} held from {{from}} to {{to}}.',
  },
};
