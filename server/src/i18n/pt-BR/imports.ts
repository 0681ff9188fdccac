import type { imports as english } from '../en/imports.js';

export const imports: typeof english = {
  exampleFile: {
    fileName: 'alunos-exemplo.xlsx',
    headers: [
      'Nome',
      'Documento',
      'Data de nascimento',
      'Telefone',
      'E-mail',
      'Responsável',
      'Telefone do responsável',
      'Turma',
      'Saldo em aberto',
      'Vencimento',
    ],
  },
};
