import type { auth as english } from './en';

export const auth: typeof english = {
  tagline: 'Sua escola de idiomas em um só app.',
  email: 'E-mail',
  password: 'Senha',
  signIn: {
    title: 'Entrar',
    subtitle: 'Use o e-mail cadastrado na sua escola.',
    submit: 'Entrar',
    forgotPassword: 'Esqueceu a senha?',
  },
  memberships: {
    switchHint: 'Troca para esta escola e função',
    switched: 'Agora você está em {{unitName}}',
    unsent_one: '{{count}} aula ainda não enviada',
    unsent_other: '{{count}} aulas ainda não enviadas',
  },
  invitations: {
    title: 'Convites',
    empty: {
      title: 'Nenhum convite',
      message: 'Quando uma escola convidar seu e-mail, o convite aparece aqui.',
    },
    needsLink: {
      title: 'Abra o link do convite',
      message:
        'O link comprova que o convite é para você. Procure-o em {{email}} ou peça à escola que convidou você.',
    },
  },
  invitation: {
    title: 'Convite',
    effect: 'Você mantém um só e-mail e senha, e troca de escola ou de função pelo menu.',
    accept: 'Aceitar convite',
    accepted: 'Você entrou em {{unitName}}',
    signIn: 'Entrar e aceitar',
    signedOut:
      'Entre com {{email}} para aceitar. Se outra pessoa escolheu ou conhece sua senha, redefina-a antes.',
    otherLogin: 'Este convite é para {{email}}. Saia da conta e abra o link de novo.',
    sharedPassword: 'Se outra pessoa escolheu ou conhece sua senha, altere-a antes de aceitar.',
    changePassword: 'Alterar',
    expired: {
      title: 'Este link não funciona mais',
      message: 'O convite expirou ou já foi aceito. Peça à escola para enviá-lo de novo.',
    },
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Os dados da escola serão removidos deste celular.',
    confirm: 'Sair',
  },
};
