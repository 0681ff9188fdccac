export const teacherPay = {
  expenseCategory: 'Teacher pay',
  statementTitle: 'Pay statement',
  date: 'Date',
  queryTask: 'Answer {{name}}’s question about pay for {{month}}',
  roundingNote: 'The total is rounded once for each hourly rate, so equal lessons can differ by a cent.',
  types: {
    class: 'Lessons',
    substitution: 'Substitution',
    private: 'Private lessons',
    missed: 'Missed and charged',
    correction: 'Changes to earlier months',
    extra: 'Extra',
    carry: 'Balance carried over',
  },
};
