import type { statements as english } from '../en/statements.js';

export const statements: typeof english = {
  issuedOn: 'Emitido em {{date}}',
  item: 'Item',
  calculation: 'Cálculo',
  amount: 'Valor',
  total: 'Total',
};
