export const checkout = {
  unknownChargeTask: {
    title: 'Check an online payment of {{amount}} from {{payerName}}',
    note: 'The payment provider did not answer. Look the charge up there before taking this installment again. ({{reference}})',
  },
  doublePaymentTask: {
    title: '{{payerName}} paid {{amount}} that was no longer due',
    note: 'It is on receipt {{receiptNumber}}, and went to their other installments or became credit. Refund it if they prefer.',
  },
};
