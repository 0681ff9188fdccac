import type { privacy as english } from '../en/privacy.js';

export const privacy: typeof english = {
  pseudonym: 'Anônimo {{code}}',
  requests: {
    export: {
      title: 'Enviar a {{name}} uma cópia dos seus dados',
      note: 'Pedido feito no aplicativo. Abra o cadastro da pessoa, ou o de cada filho, e escolha “Exportar dados pessoais”.',
    },
    deletion: {
      title: '{{name}} pede a exclusão da conta e dos dados',
      note: 'Pedido feito no aplicativo. Acerte o que estiver em aberto, arquive o cadastro e depois anonimize-o.',
    },
  },
};
