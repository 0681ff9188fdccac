import type { teacherPay as english } from '../en/teacherPay.js';

export const teacherPay: typeof english = {
  expenseCategory: 'Pagamento de professores',
  statementTitle: 'Demonstrativo de pagamento',
  date: 'Data',
  queryTask: 'Responder à dúvida de {{name}} sobre o pagamento de {{month}}',
  roundingNote:
    'O total é arredondado uma vez por valor da hora, então aulas iguais podem diferir em um centavo.',
  types: {
    class: 'Aulas',
    substitution: 'Substituição',
    private: 'Aulas particulares',
    missed: 'Falta cobrada',
    correction: 'Ajustes de meses anteriores',
    extra: 'Adicional',
    carry: 'Saldo transportado',
  },
};
