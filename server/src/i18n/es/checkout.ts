import type { checkout as english } from '../en/checkout.js';

export const checkout: typeof english = {
  chargeTasks: {
    unknown: {
      title: 'Comprobar un pago en línea de {{amount}} de {{studentName}}',
      note: 'El proveedor de pagos no respondió. Consulta el cargo antes de volver a cobrar esta cuota. ({{reference}})',
    },
    unapplied: {
      title: 'Devolver o reasignar {{amount}} pagados en línea por {{studentName}}',
      note: 'El cargo se aprobó cuando la cuota ya estaba pagada o cancelada. ({{reference}})',
    },
  },
};
