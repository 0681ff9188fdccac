import type { auth as english } from './en';

export const auth: typeof english = {
  tagline: 'Tu escuela de idiomas en una sola app.',
  email: 'Correo',
  password: 'Contraseña',
  signIn: {
    title: 'Iniciar sesión',
    subtitle: 'Usa el correo registrado en tu escuela.',
    submit: 'Iniciar sesión',
    forgotPassword: '¿La olvidaste?',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message: 'Los datos de la escuela se borrarán de este teléfono.',
    confirm: 'Cerrar sesión',
  },
};
