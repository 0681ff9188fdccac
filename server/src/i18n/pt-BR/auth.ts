import type { auth as english } from '../en/auth.js';

export const auth: typeof english = {
  mail: {
    greeting: 'Olá, {{name}}.',
    invitation: {
      subject: '{{unitName}} convidou você para o Cognate',
      introduction:
        '{{unitName}} criou uma conta no Cognate para você. Escolha uma senha e entre no aplicativo com este e-mail.',
      action: 'Escolher uma senha',
      footer: 'Este link funciona uma vez, por 7 dias.',
    },
    membership: {
      subject: '{{unitName}} convidou você para o Cognate',
      introduction:
        '{{unitName}} convida você a participar com o acesso que você já tem no Cognate. Abra este link no celular e aceite no aplicativo.',
      action: 'Abrir o convite',
      footer: 'Este link funciona uma vez, por 7 dias. Se você não conhece esta escola, ignore este e-mail.',
    },
    reset: {
      subject: 'Redefina sua senha do Cognate',
      introduction: 'Recebemos um pedido para redefinir a senha da sua conta em {{unitName}}.',
      action: 'Escolher uma nova senha',
      footer: 'Este link funciona uma vez, por 1 hora. Se você não fez o pedido, ignore este e-mail.',
    },
  },
  membershipMessage:
    '{{unitName}} convidou {{email}}, que já tem acesso ao Cognate. Abra esta página no celular e aceite depois de entrar com esse e-mail.',
  passwordPage: {
    membershipTitle: 'Aceite no aplicativo',
    invitationTitle: 'Escolha sua senha',
    resetTitle: 'Escolha uma nova senha',
    email: 'E-mail',
    password: 'Nova senha',
    hint: 'Use pelo menos {{minLength}} caracteres.',
    reveal: 'Mostrar senha',
    submit: 'Salvar senha',
    failure: 'Não foi possível salvar sua senha. Verifique a conexão e tente de novo.',
    successTitle: 'Sua senha foi salva',
    successMessage: 'Abra o aplicativo Cognate e entre com seu e-mail e esta senha.',
    openApp: 'Abrir o Cognate',
    expiredTitle: 'Este link não funciona mais',
    expiredMessage:
      'Ele expirou ou já foi usado. Para receber outro, toque em “Esqueceu a senha?” no aplicativo Cognate ou fale com sua escola.',
  },
};
