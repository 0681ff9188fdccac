import type { checkout as english } from '../en/checkout.js';

export const checkout: typeof english = {
  unknownChargeTask: {
    title: 'Comprobar un pago en línea de {{amount}} de {{payerName}}',
    note: 'El proveedor de pagos no respondió. Consulta el cargo antes de volver a cobrar esta cuota. ({{reference}})',
  },
  doublePaymentTask: {
    title: '{{payerName}} pagó {{amount}} que ya no debía',
    note: 'Está en el recibo {{receiptNumber}} y se aplicó a sus otras cuotas o quedó como saldo a favor. Devuélvelo si lo prefiere.',
  },
};
