export const reminders = {
  // Worded as neutral account notices, because Meta does not approve debt collection.
  defaultTemplates: {
    due: 'Hello {{payer.fullName}}, this is {{unit.name}}. The installment of {{amount}} for {{student.fullName}} is due on {{dueDate}}. If you have already paid, please ignore this message. To stop these messages, reply STOP.',
    overdue:
      'Hello {{payer.fullName}}, this is {{unit.name}}. {{student.fullName}} has a payment of {{amount}} open since {{dueDate}}. If you have already paid or have a question, just reply here. To stop these messages, reply STOP.',
  },
};
