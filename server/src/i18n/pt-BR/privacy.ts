import type { privacy as english } from '../en/privacy.js';

export const privacy: typeof english = {
  pseudonym: 'Anônimo {{code}}',
};
