import type { auth as english } from '../en/auth.js';

export const auth: typeof english = {
  mail: {
    greeting: 'Hola, {{name}}.',
    invitation: {
      subject: '{{unitName}} te invitó a Cognate',
      introduction:
        '{{unitName}} creó una cuenta de Cognate para ti. Elige una contraseña e inicia sesión en la aplicación con este correo.',
      action: 'Elegir una contraseña',
      footer: 'Este enlace funciona una vez, durante 7 días.',
    },
    membership: {
      subject: '{{unitName}} te invitó a Cognate',
      introduction:
        '{{unitName}} te invita a unirte con el acceso que ya tienes en Cognate. Abre este enlace en tu teléfono y acepta en la aplicación.',
      action: 'Abrir la invitación',
      footer: 'Este enlace funciona una vez, durante 7 días. Si no conoces esta escuela, ignora este correo.',
    },
    reset: {
      subject: 'Restablece tu contraseña de Cognate',
      introduction: 'Recibimos una solicitud para restablecer la contraseña de tu cuenta en {{unitName}}.',
      action: 'Elegir una contraseña nueva',
      footer: 'Este enlace funciona una vez, durante 1 hora. Si no lo pediste, ignora este correo.',
    },
  },
  membershipMessage:
    '{{unitName}} invitó a {{email}}, que ya tiene acceso a Cognate. Abre esta página en tu teléfono y acepta tras iniciar sesión con ese correo.',
  passwordPage: {
    membershipTitle: 'Acepta en la aplicación',
    invitationTitle: 'Elige tu contraseña',
    resetTitle: 'Elige una contraseña nueva',
    email: 'Correo',
    password: 'Contraseña nueva',
    hint: 'Usa al menos {{minLength}} caracteres.',
    reveal: 'Mostrar contraseña',
    submit: 'Guardar contraseña',
    failure: 'No pudimos guardar tu contraseña. Revisa la conexión e inténtalo de nuevo.',
    successTitle: 'Tu contraseña se guardó',
    successMessage: 'Abre la aplicación Cognate e inicia sesión con tu correo y esta contraseña.',
    openApp: 'Abrir Cognate',
    expiredTitle: 'Este enlace ya no funciona',
    expiredMessage:
      'Caducó o ya se usó. Para recibir otro, toca “¿La olvidaste?” junto a la contraseña en la aplicación Cognate o consulta a tu escuela.',
  },
};
