import type { teacherPay as english } from '../en/teacherPay.js';

export const teacherPay: typeof english = {
  expenseCategory: 'Pago a profesores',
  statementTitle: 'Liquidación de pago',
  date: 'Fecha',
  queryTask: 'Responder a la consulta de {{name}} sobre el pago de {{month}}',
  roundingNote:
    'El total se redondea una vez por cada tarifa, así que clases iguales pueden diferir en un céntimo.',
  types: {
    class: 'Clases',
    substitution: 'Sustitución',
    private: 'Clases particulares',
    missed: 'Falta cobrada',
    correction: 'Ajustes de meses anteriores',
    extra: 'Extra',
    carry: 'Saldo arrastrado',
  },
};
