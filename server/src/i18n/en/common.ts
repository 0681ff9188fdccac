export const common = {
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
};
