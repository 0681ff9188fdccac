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
  memberships: {
    switchHint: 'Cambia a esta escuela y rol',
    switched: 'Ahora estás en {{unitName}}',
    unsent_one: '{{count}} clase sin enviar',
    unsent_other: '{{count}} clases sin enviar',
  },
  invitations: {
    title: 'Invitaciones',
    empty: {
      title: 'No hay invitaciones',
      message: 'Cuando una escuela invite a tu correo, la invitación aparecerá aquí.',
    },
    needsLink: {
      title: 'Abre el enlace de tu invitación',
      message:
        'El enlace demuestra que la invitación es para ti. Búscalo en {{email}} o pídelo a la escuela que te invitó.',
    },
  },
  invitation: {
    title: 'Invitación',
    effect:
      'Conservas un solo correo y contraseña, y cambias de escuela o de rol desde el menú. Al aceptar se cierra la sesión en tus otros dispositivos.',
    accept: 'Aceptar invitación',
    accepted: 'Te uniste a {{unitName}}',
    signIn: 'Iniciar sesión y aceptar',
    signedOut:
      'Inicia sesión con {{email}} para aceptar. Si no sabes la contraseña, restablécela al iniciar sesión.',
    otherLogin: 'Esta invitación es para {{email}}. Cierra sesión y abre el enlace de nuevo.',
    decline: 'Rechazar',
    declineTitle: '¿Rechazar esta invitación?',
    declineMessage: 'La escuela verá que la rechazaste y podrá invitarte de nuevo.',
    declined: 'Invitación rechazada',
    expired: {
      title: 'Este enlace ya no funciona',
      message: 'La invitación caducó o ya se aceptó. Pide a la escuela que la envíe de nuevo.',
    },
  },
  newPassword: {
    title: 'Elige otra contraseña',
    message:
      'Alguien de una escuela pudo haber elegido tu contraseña actual. Elige una que solo tú conozcas, porque también dará acceso a esta escuela.',
    submit: 'Guardar y aceptar',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message: 'Los datos de la escuela se borrarán de este teléfono.',
    confirm: 'Cerrar sesión',
  },
};
