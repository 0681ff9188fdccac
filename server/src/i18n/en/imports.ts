export const imports = {
  exampleFile: {
    fileName: 'students-example.xlsx',
    headers: [
      'Name',
      'Document ID',
      'Birth date',
      'Phone',
      'Email',
      'Guardian',
      'Guardian phone',
      'Class',
      'Open balance',
      'Due date',
    ],
  },
};
