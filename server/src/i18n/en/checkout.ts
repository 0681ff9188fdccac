export const checkout = {
  chargeTasks: {
    unknown: {
      title: 'Check an online payment of {{amount}} for {{studentName}}',
      note: 'The payment provider did not answer. Look the charge up there before taking this installment again. ({{reference}})',
    },
    unapplied: {
      title: 'Refund or reassign {{amount}} paid online for {{studentName}}',
      note: 'The charge was approved after the installment had been paid or cancelled. ({{reference}})',
    },
  },
};
