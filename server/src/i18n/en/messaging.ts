export const messaging = {
  optOutInstruction: 'To stop these messages, reply STOP.',
  replyOpener:
    'Hello {{contactName}}, this is {{unitName}}, following up on your conversation with the school: “{{text}}” You can answer right here.',
  failureTasks: {
    account_fault: 'WhatsApp is refusing our messages: check the business account',
    template_fault: 'WhatsApp refused a message template: check its name and approval',
    errorCode: "For Meta's support, the error code is {{errorCode}}.",
    unsentReply: 'Contact {{name}}: our reply was not sent',
  },
};
