export const spreadsheets = {
  columns: {
    title: 'What each column holds',
    numbered: 'Column {{number}}',
    ignored: 'Not imported',
    empty: 'Empty',
    hasHeader: 'The first row holds column names',
  },
  question: {
    title: 'What does {{example}} mean?',
    hint: 'Your answer applies to the whole “{{field}}” column.',
  },
  formats: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    comma: 'Decimals follow a comma',
    point: 'Decimals follow a point',
  },
};
