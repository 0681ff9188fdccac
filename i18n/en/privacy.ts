export const privacy = {
  export: {
    action: 'Export personal data',
    hint: 'Every record and document, in one ZIP file',
  },
  anonymize: {
    action: 'Anonymize',
    hint: 'Erase who this is and keep the money records',
    title: 'Anonymize {{name}}?',
    message:
      'The name, contacts, login, contracts, messages and tasks are erased for good, and so is a guardian with no other student. Invoices, payments and any debt stay, without a name. Export first if you must keep the contracts.',
    done: 'Personal data erased',
  },
};
