export const messaging = {
  failureTasks: {
    account_fault: 'WhatsApp is refusing our messages: check the business account',
    template_fault: 'WhatsApp refused a reminder template: check its name and approval',
    errorCode: "For Meta's support, the error code is {{errorCode}}.",
    unsentReply: 'Contact {{name}}: our reply was not sent',
  },
};
