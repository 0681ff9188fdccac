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
  certificate: {
    title: 'Certificate of completion',
    introduction: 'This certifies that',
    finalGrade: 'Final grade',
    attendance: 'Attendance',
    management: 'School management',
    course: 'has passed {{className}}, level {{level}}, a course of {{hours}} held from {{from}} to {{to}}.',
  },
};
