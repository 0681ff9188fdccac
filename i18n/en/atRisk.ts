export const atRisk = {
  title: 'Students at risk',
  explanation:
    'These students may be about to leave. Message the family on WhatsApp, or tap + to create a follow-up task.',
  reasons: {
    absence_streak: '{{value}} absences in a row',
    low_attendance: 'Low attendance: {{value}}',
    low_grade: 'Low grade: {{value}}',
    overdue: 'Payment {{value}} days late',
  },
  openWhatsApp: 'Message {{name}} on WhatsApp',
  createTask: 'Create a task for {{name}}',
  openTask: 'See the open task for {{name}}',
  taskTitle: 'Check in with {{name}}',
  taskCreated: 'Task created',
  emptyTitle: 'Nobody is at risk',
  emptyMessage:
    'Students appear here after three absences in a row, low attendance or grades, or a payment over 30 days late.',
};
