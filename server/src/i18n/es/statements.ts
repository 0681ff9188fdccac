import type { statements as english } from '../en/statements.js';

export const statements: typeof english = {
  issuedOn: 'Emitida el {{date}}',
  item: 'Concepto',
  calculation: 'Cálculo',
  amount: 'Importe',
  total: 'Total',
};
