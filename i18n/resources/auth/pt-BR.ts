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
    effect:
      'Você mantém um só e-mail e senha, e troca de escola ou de função pelo menu. Aceitar desconecta seus outros aparelhos.',
    accept: 'Aceitar convite',
    accepted: 'Você entrou em {{unitName}}',
    signIn: 'Entrar e aceitar',
    signedOut: 'Entre com {{email}} para aceitar. Se não souber a senha, redefina-a na tela de entrada.',
    otherLogin: 'Este convite é para {{email}}. Saia da conta e abra o link de novo.',
    decline: 'Recusar',
    declineTitle: 'Recusar este convite?',
    declineMessage: 'A escola verá que você recusou e poderá convidar de novo.',
    declined: 'Convite recusado',
    expired: {
      title: 'Este link não funciona mais',
      message: 'O convite expirou ou já foi aceito. Peça à escola para enviá-lo de novo.',
    },
  },
  newPassword: {
    title: 'Escolha uma nova senha',
    message:
      'Alguém de uma escola pode ter escolhido sua senha atual. Escolha uma que só você conheça, pois ela também dará acesso a esta escola.',
    submit: 'Salvar e aceitar',
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Os dados da escola serão removidos deste celular.',
    confirm: 'Sair',
  },
};
