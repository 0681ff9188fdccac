export const security = {
  notices: {
    twoFactorEnabled: {
      subject: 'La verificación en dos pasos está activada',
      introduction:
        'Se configuró una app de autenticación en tu acceso a Cognate. Ahora necesitas un código de esa app para entrar.',
      footer: 'Si no lo pediste, cambia tu contraseña y avisa a tu escuela ahora.',
    },
    twoFactorDisabled: {
      subject: 'Se desactivó la verificación en dos pasos',
      introduction:
        'Se quitaron la app de autenticación y los códigos de recuperación de tu acceso a Cognate.',
      footer: 'Si no lo pediste, cambia tu contraseña y avisa a tu escuela ahora.',
    },
    emailChanged: {
      subject: 'Se cambió tu correo de Cognate',
      introduction: 'Ahora entras a Cognate con {{email}}, y ya no con esta dirección.',
      footer: 'Si no lo pediste, avisa a tu escuela ahora.',
    },
    paymentDetailsChanged: {
      subject: 'Se cambiaron los datos de pago de {{unitName}}',
      introduction:
        '{{name}} cambió los datos que usan las familias para pagar a {{unitName}}. Revísalos en los ajustes de la app.',
      footer: 'Si no son correctos, corrígelos ahora y desactiva esa cuenta.',
    },
  },
  paymentDetailsTask: 'Revisa los datos de pago: {{name}} los cambió',
  confirmationMail: {
    subject: 'Confirma tu nuevo correo de Cognate',
    introduction:
      'Confirma que quieres entrar a {{unitName}} con esta dirección. Hasta entonces, tu correo actual sigue funcionando.',
    action: 'Confirmar este correo',
    footer: 'Este enlace funciona una vez, durante 2 días. Si no lo esperabas, ignora este correo.',
  },
  confirmationPage: {
    title: 'Confirma tu nuevo correo',
    message: 'Entrarás a Cognate con esta dirección.',
    email: 'Nuevo correo',
    submit: 'Confirmar este correo',
    failure: 'No pudimos confirmar tu correo. Revisa tu conexión e inténtalo de nuevo.',
    successTitle: 'Tu correo se cambió',
    successMessage: 'A partir de ahora, entra con este correo. Tu contraseña no cambia.',
    openApp: 'Abrir Cognate',
    expiredTitle: 'Este enlace ya no funciona',
    expiredMessage:
      'Venció o ya se usó. Para recibir otro, vuelve a cambiar tu correo en la app o pídelo a tu escuela.',
  },
};
