import type { royalties as english } from '../en/royalties.js';

export const royalties: typeof english = {
  title: 'Demonstrativo de royalties',
  base: 'Base de cálculo',
  revenue: 'Receita',
  received: 'Recebido em {{month}}',
  correction: 'Correção de {{month}}',
  carried: 'Transferido para o próximo demonstrativo',
  minimum: 'Mínimo de {{amount}}',
  lines: { royalty: 'Royalties', marketing: 'Fundo de marketing', minimum: 'Complemento do mínimo' },
};
