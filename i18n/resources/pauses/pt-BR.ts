import type { pauses as english } from './en';

export const pauses: typeof english = {
  title: 'Pausar',
  instead: 'Pausar em vez de sair',
  change: 'Alterar a pausa',
  end: 'Encerrar a pausa',
  submit: 'Pausar e manter a vaga',
  period: 'Em pausa: {{period}}',
  openPeriod: 'Em pausa desde {{date}}',
  duration: 'Duração',
  durations: {
    oneMonth: '1 mês',
    twoMonths: '2 meses',
    date: 'Datas',
    open: 'Sem fim',
  },
  startDate: 'De',
  endDate: 'Até',
  billing: 'Cobrança',
  billings: {
    keep: 'Manter',
    postpone: 'Adiar',
    waive: 'Isentar',
  },
  billingHints: {
    keep: 'As parcelas continuam como estão.',
    postpone: 'As parcelas em aberto são adiadas pelo tempo da pausa.',
    waive: 'As aulas da pausa não são cobradas.',
    open: 'A cobrança continua até você definir o fim da pausa.',
  },
  effect: {
    lessons: 'Aulas em pausa',
    share: '{{pausedLessonCount}} de {{lessonCount}}',
    returnDate: 'Volta às aulas',
    waived: 'Deixa de ser cobrado',
    postponed: 'Parcelas adiadas',
    nextDueDate: 'Próxima parcela',
    unpaid: 'Falta pagar',
    invoicePending:
      'O curso ainda não foi faturado. Estes valores são os de uma fatura nas condições combinadas.',
    credit: '{{amount}} já pagos viram crédito.',
  },
  undo: {
    label: 'Desfazer a pausa',
    confirmTitle: 'Desfazer esta pausa?',
    done: 'Pausa desfeita',
    effects: {
      keep: 'As aulas voltam a contar, e as já dadas sem marcação contam como falta.',
      postpone: 'As aulas voltam a contar, e as parcelas voltam aos vencimentos anteriores.',
      waive: 'As aulas voltam a contar, e o valor isentado volta a ser cobrado.',
    },
  },
};
