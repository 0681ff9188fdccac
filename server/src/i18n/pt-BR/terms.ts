import type { terms as english } from '../en/terms.js';

export const terms: typeof english = {
  reassignmentTask: {
    title: 'Reatribuir as aulas de {{teacherName}}',
    lessons: '{{className}}: {{dates}}',
    manyLessons: '{{className}}: {{dates}} e mais {{otherCount}}',
  },
  invoiceTask: {
    title: 'Faturar o curso de {{name}}',
    note: 'A vaga em {{className}} foi aceita. A cobrança automática está desativada, então a fatura não foi emitida.',
  },
  certificate: {
    title: 'Certificado de conclusão',
    introduction: 'Certificamos que',
    finalGrade: 'Nota final',
    attendance: 'Frequência',
    management: 'Direção',
    course:
      'concluiu com aprovação o curso {{className}}, nível {{level}}, com carga horária de {{hours}}, de {{from}} a {{to}}.',
  },
};
