import type { portal as english } from './en';

export const portal: typeof english = {
  noStudents: {
    title: 'Nenhum aluno vinculado',
    message: 'Peça à escola para vincular seus filhos a esta conta.',
  },
  messageSchool: 'Falar com a escola',
  home: {
    greeting: 'Olá, {{name}}',
    nextLesson: 'Próxima aula',
    noLesson: 'Nenhuma aula marcada',
    minutes: '{{minutes}} min',
    balanceDue: 'Saldo a pagar',
    nothingDue: 'Tudo em dia',
    dueToday: 'Vence hoje',
    dueIn_one: 'Vence amanhã',
    dueIn_other: 'Vence em {{count}} dias',
    overdueInstallments: '{{count}} parcelas em atraso',
    childCount: '{{count}} filhos',
    partlyOverdue: '{{amount}} em atraso',
    credit: 'Você tem {{amount}} de crédito, que será usado na próxima fatura.',
    attendance: 'Frequência',
    grade: 'Média atual',
    latestGrades: 'Últimas notas',
    noGrades: 'Nenhuma nota ainda',
    noGradesHint: 'Elas aparecem assim que o professor lançar.',
    comingLessons: 'Próximas aulas',
    classCount_one: '{{count}} turma',
    classCount_other: '{{count}} turmas',
  },
  transcript: {
    title: 'Histórico',
    attendanceByLesson: 'Frequência por aula',
  },
  account: {
    title: 'Recibos e extrato',
    subtitle: 'Tudo o que você pagou',
    credit: '{{amount}} de crédito',
    open: 'Extrato',
  },
  invoices: {
    title: 'Faturas',
    toPay: 'A pagar',
    settled: 'Encerradas',
    emptyTitle: 'Nenhuma fatura ainda',
    emptyMessage: 'Mensalidades e livros aparecem aqui quando a escola emitir.',
  },
};
