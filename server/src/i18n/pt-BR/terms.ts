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
  verification: {
    valid: {
      title: 'Este certificado é autêntico',
      message: 'A escola o emitiu e ele continua válido. Confira se a sua cópia diz o mesmo.',
    },
    replaced: {
      title: 'Este certificado foi substituído',
      message: 'A escola emitiu uma versão corrigida. Peça a nova cópia ao titular.',
    },
    withdrawn: {
      title: 'Este certificado foi cancelado',
      message: 'Ele não é válido no momento. Fale com a escola para saber mais.',
    },
    unknown: {
      title: 'Certificado não encontrado',
      message: 'Não temos registro dele. Escaneie o código de novo ou fale com a escola.',
    },
  },
  certificate: {
    scanToVerify: 'Escaneie para verificar',
    title: 'Certificado de conclusão',
    introduction: 'Certificamos que',
    finalGrade: 'Nota final',
    attendance: 'Frequência',
    management: 'Direção',
    course:
      'concluiu com aprovação o curso {{className}}, nível {{level}}, com carga horária de {{hours}}, de {{from}} a {{to}}.',
  },
};
