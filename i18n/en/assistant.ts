export const assistant = {
  title: 'Assistant and FAQ',
  summary: 'What the AI tells leads',
  name: 'AI assistant',
  introduction:
    'The assistant answers leads from your school profile, your classes with free seats and these questions. Anything else goes to a person.',
  faq: 'Questions',
  add: 'Add a question',
  editTitle: 'Edit question',
  question: 'Question',
  answer: 'Answer',
  answerHint: 'Anyone who writes to the school may be told this.',
  empty: {
    title: 'No questions yet',
    message: 'Start with what people ask most: prices, times and trial lessons.',
  },
  deletion: {
    action: 'Delete question',
    title: 'Delete this question?',
    message: 'The assistant will no longer give this answer.',
  },
  tester: {
    label: 'Try a question',
    placeholder: 'Ask as a lead would',
    submit: 'Ask',
    addAnswer: 'Add answer',
    outcomes: {
      handover: 'This would go to a person.',
      failed: 'The assistant didn’t answer. A lead would get no reply, and you would get a task.',
      not_configured: 'The assistant is off on this server, so every message from a lead becomes a task.',
    },
  },
};
