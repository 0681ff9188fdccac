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
  signOut: {
    title: 'Sair da conta?',
    message: 'Os dados da escola serão removidos deste celular.',
    confirm: 'Sair',
  },
};
