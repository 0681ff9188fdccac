import type { grades as english } from '../en/grades.js';

export const grades: typeof english = {
  transcript: {
    title: 'Histórico escolar',
    student: 'Aluno(a)',
    issuedOn: 'Emitido em',
    class: 'Turma',
    level: 'Nível',
    period: 'Período',
    finalGrade: 'Nota final',
    attendance: 'Frequência',
    outcome: 'Situação',
    overall: 'Geral',
    active: 'Em curso',
    finished: 'Concluída',
    cancelled: 'Saiu',
    transferred: 'Transferido',
    passed: 'Aprovado(a)',
    failed: 'Reprovado(a)',
    empty: 'Não há matrículas neste histórico.',
    provisional: '* Provisória: algumas avaliações ainda não têm nota.',
    classScale: '{{className}} exige nota {{grade}} e {{attendance}} de frequência.',
    scale: 'As notas vão de 0 a 10. A aprovação exige nota {{grade}} e {{attendance}} de frequência.',
  },
};
