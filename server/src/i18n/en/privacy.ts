export const privacy = {
  pseudonym: 'Anonymous {{code}}',
  requests: {
    export: {
      title: 'Send {{name}} a copy of their data',
      note: 'Asked in the app. Open their record, or each of their children’s, and choose “Export personal data”.',
    },
    deletion: {
      title: '{{name}} asks for their account and data to be deleted',
      note: 'Asked in the app. Settle what is owed, archive the record, then anonymize it.',
    },
  },
};
