import type { people as english } from '../en/people.js';

export const people: typeof english = {
  adultReview: {
    title: '{{name}} fez {{age}} anos. Os responsáveis mantêm o acesso?',
    note: 'Pergunte ao aluno. Para encerrar o acesso de um responsável, remova-o em Família, na ficha do aluno.',
  },
};
