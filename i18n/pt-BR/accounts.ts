import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  password: {
    title: 'Alterar senha',
    current: 'Senha atual',
    new: 'Nova senha',
    hint: 'Use pelo menos 8 caracteres.',
    otherPhones: 'Você continua conectado aqui. Os outros celulares são desconectados.',
    changed: 'Senha alterada',
  },
};
