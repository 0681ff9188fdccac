import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  export: {
    action: 'Exportar dados pessoais',
    hint: 'Todos os registros e documentos, em um arquivo ZIP',
  },
  anonymize: {
    action: 'Anonimizar',
    hint: 'Apagar a identidade e manter os registros financeiros',
    title: 'Anonimizar {{name}}?',
    message:
      'Nome, contatos, acesso, contratos, mensagens e tarefas são apagados de vez, assim como um responsável sem outro aluno. Faturas, pagamentos e dívidas permanecem, sem nome. Exporte antes se precisar guardar os contratos.',
    done: 'Dados pessoais apagados',
  },
};
