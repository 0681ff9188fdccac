import type { enrolments as english } from './en';

export const enrolments: typeof english = {
  title: 'Matricular aluno',
  enrol: 'Matricular',
  history: 'Matrículas anteriores',
  since: 'Desde {{date}}',
  starts: 'Começa em {{date}}',
  neverStarted: 'Não chegou a começar',
  discountOf: '{{percent}}% de desconto',
  cancelled: 'Cancelada',
  movedTo: 'Mudou para {{className}}',
  grade: 'Nota {{grade}}',
  attendance: 'Freq. {{percent}}',
  actionsLabel: 'Alterar matrícula: {{name}}',
  startsWithClass: 'A matrícula começa com a turma, em {{date}}.',
  result: {
    passed: 'Aprovado',
    failed: 'Reprovado',
    none: 'Sem resultado',
  },
  fields: {
    student: 'Aluno',
    startDate: 'Data de início',
    discountPct: 'Desconto no curso (%)',
    materials: 'Livros a entregar',
  },
  empty: {
    title: 'Sem turma',
    message: 'A matrícula coloca o aluno nas chamadas da turma.',
    action: 'Escolher turma',
  },
  created: {
    enrolled: '{{name}} entrou em {{className}}.',
    invoice: 'Fatura emitida.',
    generated: 'O contrato fica pronto em instantes.',
    blocked: 'Faltam dados para o contrato: veja em Tarefas.',
  },
  tuition: {
    title: 'A matrícula emite esta fatura',
    price: 'Preço do curso',
    discount: 'Desconto',
    installments: 'Parcelas',
    firstDueDate: 'Primeiro vencimento',
    total: 'Total',
    auto_collect_off:
      'A cobrança automática está desativada, então nenhuma fatura é emitida. Crie-a em Financeiro.',
    no_price: 'Esta turma não tem preço, então a fatura do curso não é emitida.',
    zero_total: 'Não há valor de curso a pagar, então a fatura não é emitida.',
  },
  startDate: {
    title: 'Corrigir a data de início',
    hint: 'As aulas a partir deste dia contam na frequência.',
    done: 'A data de início agora é {{date}}',
  },
};
