export const statements = {
  issuedOn: 'Issued on {{date}}',
  item: 'Item',
  calculation: 'Calculation',
  amount: 'Amount',
  total: 'Total',
};
