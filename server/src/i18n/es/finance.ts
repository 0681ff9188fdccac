import type { finance as english } from '../en/finance.js';

export const finance: typeof english = {
  voidTask: '{{staffName}} anuló el recibo {{number}} de {{amount}}',
  invoiceItems: {
    openingBalance: 'Saldo inicial',
    renegotiation: 'Saldo de la factura {{invoiceNumber}}',
    reversal: 'Pago revertido de la factura {{invoiceNumber}}',
  },
  receipt: {
    receipt: 'Recibo',
    student: 'Alumno',
    receivedOn: 'Recibido el',
    method: 'Forma de pago',
    methods: {
      cash: 'Efectivo',
      pix: 'Pix',
      transfer: 'Transferencia',
      card: 'Tarjeta',
      online: 'En línea',
    },
    invoice: 'Factura',
    description: 'Descripción',
    installment: 'Cuota',
    dueDate: 'Vencimiento',
    lateFee: 'Recargo',
    amount: 'Importe pagado',
    total: 'Total recibido',
    reversed: 'Revertido',
    reversalNotice: 'Un pago revertido no sirve como comprobante y queda fuera del total.',
    signature: 'Por la escuela',
  },
};
