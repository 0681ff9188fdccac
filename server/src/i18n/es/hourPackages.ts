import type { hourPackages as english } from '../en/hourPackages.js';

export const hourPackages: typeof english = {
  duration: { hours: '{{hours}} h', minutes: '{{minutes}} min', hoursAndMinutes: '{{hours}} h {{minutes}}' },
  invoiceItem: 'Clases particulares, {{duration}}',
  renewalTask: {
    title: 'Renovar las horas particulares de {{studentName}}',
    note: 'Saldo de {{duration}} con {{teacherName}}.',
    noteWithExpiry: 'Saldo de {{duration}} con {{teacherName}}, para usar hasta el {{date}}.',
  },
  settlementTask: {
    title: 'Liquidar las horas sin usar de {{studentName}}',
    note: 'Dejó la escuela con {{duration}} sin usar. Sus clases reservadas se cancelaron.',
  },
};
