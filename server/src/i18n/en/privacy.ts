export const privacy = {
  pseudonym: 'Anonymous {{code}}',
};
