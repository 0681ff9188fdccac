import type { terms as english } from '../en/terms.js';

export const terms: typeof english = {
  reassignmentTask: {
    title: 'Reasignar las clases de {{teacherName}}',
    lessons: '{{className}}: {{dates}}',
    manyLessons: '{{className}}: {{dates}} y {{otherCount}} más',
  },
  invoiceTask: {
    title: 'Facturar el curso de {{name}}',
    note: 'Se aceptó la plaza en {{className}}. El cobro automático está desactivado y no se emitió la factura.',
  },
  certificate: {
    title: 'Certificado de finalización',
    introduction: 'Se certifica que',
    finalGrade: 'Nota final',
    attendance: 'Asistencia',
    management: 'Dirección',
    course:
      'ha aprobado el curso {{className}}, nivel {{level}}, con una duración de {{hours}}, del {{from}} al {{to}}.',
  },
};
