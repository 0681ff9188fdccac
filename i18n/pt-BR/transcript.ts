import type { transcript as english } from '../en/transcript';

export const transcript: typeof english = {
  grade: 'Nota',
  finalGrade: 'Nota final',
  gradeSoFar: 'Nota até agora',
  attendedLessons_one: '{{attendedCount}} de {{count}} aula',
  attendedLessons_other: '{{attendedCount}} de {{count}} aulas',
  gradedClassCount_one: 'Em {{count}} turma',
  gradedClassCount_other: 'Em {{count}} turmas',
  outcomes: {
    active: 'Em curso',
    finished: 'Concluída',
    cancelled: 'Saiu',
    passed: 'Aprovado',
    failed: 'Reprovado',
  },
  share: 'Compartilhar em PDF',
  fileName: 'Histórico - {{name}}.pdf',
  emptyTitle: 'Ainda sem turmas',
  emptyMessage: 'Após a primeira matrícula, cada turma aparece aqui com nota e frequência.',
  noAttendanceTitle: 'Ainda sem frequência',
  noAttendanceMessage: 'Cada aula aparece aqui depois que o professor faz a chamada.',
  noScoresTitle: 'Ainda sem notas',
  noScoresMessage: 'As notas aparecem aqui assim que o professor as lança.',
  attendedShare: '{{attendedCount}} de {{heldCount}}',
};
