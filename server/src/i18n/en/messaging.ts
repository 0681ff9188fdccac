export const messaging = {
  optOutInstruction: 'To stop these messages, reply STOP.',
  optOutConfirmation:
    'You will get no more WhatsApp messages from {{unitName}}. To get them again, reply START.',
  optInConfirmation: 'You will get WhatsApp messages from {{unitName}} again.',
  editedMessage: '{{text}} (edited)',
  deletedMessage: 'This message was deleted.',
  numberChangeTask: {
    title: '{{name}} has a new WhatsApp number',
    note: 'The phone was changed from {{previousPhone}} to {{phone}}. Correct it if that is wrong.',
  },
  replyOpener:
    'Hello {{contactName}}, this is {{unitName}}, following up on your conversation with the school: “{{text}}” You can answer right here.',
  failureTasks: {
    account_fault: 'WhatsApp is refusing our messages: check the business account',
    template_fault: 'WhatsApp refused a message template: check its name and approval',
    errorCode: "For Meta's support, the error code is {{errorCode}}.",
    unsentReply: 'Contact {{name}}: our reply was not sent',
  },
};
