import type { royalties as english } from '../en/royalties.js';

export const royalties: typeof english = {
  title: 'Liquidación de regalías',
  base: 'Base de cálculo',
  revenue: 'Ingresos',
  received: 'Recibido en {{month}}',
  correction: 'Corrección de {{month}}',
  carried: 'Pasa a la próxima liquidación',
  minimum: 'Mínimo de {{amount}}',
  lines: { royalty: 'Regalía', marketing: 'Fondo de marketing', minimum: 'Complemento del mínimo' },
};
