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
  verification: {
    valid: {
      title: 'Este certificado es auténtico',
      message: 'La escuela lo emitió y sigue siendo válido. Comprueba que tu copia dice lo mismo.',
    },
    replaced: {
      title: 'Este certificado fue sustituido',
      message: 'La escuela emitió una versión corregida. Pide la nueva copia a su titular.',
    },
    withdrawn: {
      title: 'Este certificado fue retirado',
      message: 'No es válido por ahora. Consulta a la escuela para saber más.',
    },
    unknown: {
      title: 'Certificado no encontrado',
      message: 'No tenemos registro de él. Escanea el código de nuevo o consulta a la escuela.',
    },
  },
  certificate: {
    scanToVerify: 'Escanea para verificar',
    title: 'Certificado de finalización',
    introduction: 'Se certifica que',
    finalGrade: 'Nota final',
    attendance: 'Asistencia',
    management: 'Dirección',
    course:
      'ha aprobado el curso {{className}}, nivel {{level}}, con una duración de {{hours}}, del {{from}} al {{to}}.',
  },
};
