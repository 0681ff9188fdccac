import type { privacy as english } from './en';

export const privacy: typeof english = {
  removedName: '(nome removido)',
  requests: {
    title: 'Seus dados',
    sent: 'Sua escola recebeu o pedido e entrará em contato.',
    export: {
      title: 'Receber uma cópia',
      message: 'Sua escola enviará os dados que tem sobre você e as crianças sob sua responsabilidade.',
      action: 'Pedir uma cópia',
    },
    deletion: {
      title: 'Excluir minha conta e meus dados',
      message:
        'Sua escola falará com você antes de excluir qualquer coisa. Pagamentos e notas são mantidos sem o seu nome.',
      action: 'Pedir a exclusão',
    },
  },
  export: {
    action: 'Exportar dados pessoais',
    hint: 'Todos os registros e documentos, em um arquivo ZIP',
  },
  anonymize: {
    action: 'Anonimizar',
    hint: 'Apagar a identidade e manter os registros financeiros',
    title: 'Anonimizar {{name}}?',
    message: 'Isso não pode ser desfeito.',
    messageWithKept_one:
      'Isso não pode ser desfeito. O nome permanece em {{count}} texto que você não selecionou.',
    messageWithKept_other:
      'Isso não pode ser desfeito. O nome permanece em {{count}} textos que você não selecionou.',
    balanceTitle: 'Acerte a conta primeiro',
    openAccount: 'Abrir a conta',
    submit: 'Apagar dados pessoais',
    done: 'Dados pessoais apagados',
  },
  summary: {
    erasedTitle: 'Apagados de vez',
    erased:
      'Nome, contatos, acesso, contratos, mensagens e tarefas. Exporte antes se precisar guardar os contratos.',
    guardianErased:
      'Nome, contatos, acesso, mensagens e comprovantes. Os alunos ficam, assim como os contratos deles.',
    guardianKept: 'As faturas e os recibos.',
    guardiansTitle: 'Responsáveis também apagados',
    keptTitle: 'Mantidos como {{pseudonym}}',
    kept: 'Faturas, pagamentos, dívidas, frequência e notas.',
  },
  mentions: {
    title: 'O nome em outros registros',
    hint: 'Selecione os que tratam desta pessoa ou de seu responsável. Os demais ficam como estão.',
    none: 'Nenhum outro registro menciona este nome.',
    records: '{{recordCount}} registros',
  },
  sources: {
    activity: 'Atividade',
    assessment: 'Avaliação',
    class: 'Turma',
    credit: 'Crédito da unidade',
    enrolment: 'Matrícula',
    expense: 'Despesa',
    faq: 'Resposta do assistente',
    holiday: 'Feriado',
    import: 'Importação',
    invoice: 'Fatura',
    lead: 'Lead',
    lesson: 'Aula',
    material: 'Histórico do livro',
    message: 'Mensagem',
    order: 'Pedido',
    payment: 'Pagamento',
    person: 'Perfil',
    task: 'Tarefa',
  },
};
