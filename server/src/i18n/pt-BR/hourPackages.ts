import type { hourPackages as english } from '../en/hourPackages.js';

export const hourPackages: typeof english = {
  duration: { hours: '{{hours}} h', minutes: '{{minutes}} min', hoursAndMinutes: '{{hours}} h {{minutes}}' },
  invoiceItem: 'Aulas particulares, {{duration}}',
  renewalTask: {
    title: 'Renovar as horas particulares de {{studentName}}',
    note: 'Saldo de {{duration}} com {{teacherName}}.',
    noteWithExpiry: 'Saldo de {{duration}} com {{teacherName}}, para usar até {{date}}.',
  },
  settlementTask: {
    title: 'Acertar as horas não usadas de {{studentName}}',
    note: 'Saiu da escola com {{duration}} de saldo. As aulas marcadas foram canceladas.',
  },
};
