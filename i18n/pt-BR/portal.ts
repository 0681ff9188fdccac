import type { portal as english } from '../en/portal';

export const portal: typeof english = {
  noStudents: {
    title: 'Nenhum aluno vinculado',
    message: 'Peça à escola para vincular seus filhos a esta conta.',
  },
};
