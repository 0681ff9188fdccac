import type { security as english } from './en';

export const security: typeof english = {
  title: 'Seguridad',
  password: 'Tu contraseña',
  continue: 'Continuar',
  copied: 'Copiado',
  code: {
    label: 'Código de 6 dígitos',
    recoveryLabel: 'Código de recuperación',
    recoveryHint: '¿También los perdiste? Pide a tu escuela que restablezca tu verificación.',
    useRecoveryCode: 'Usar código de recuperación',
    useAuthenticator: 'Usar la app de autenticación',
  },
  signIn: {
    title: 'Escribe tu código',
    message: 'Busca Cognate en tu app de autenticación o usa un código de recuperación.',
  },
  twoFactor: {
    title: 'Verificación en 2 pasos',
    on: {
      title: 'La verificación está activada',
      message: 'Para entrar, usas tu contraseña y un código de tu app de autenticación.',
    },
    off: {
      title: 'Protege tu cuenta',
      message:
        'Agrega un código de una app de autenticación, para que una contraseña robada no baste para entrar.',
    },
    required: 'Tu escuela la exige.',
    setUp: 'Configurar',
    replaceAuthenticator: 'Cambiar la app de autenticación',
    turnOff: 'Desactivar',
    turnedOff: 'Verificación desactivada',
  },
  setup: {
    title: 'App de autenticación',
    explanation:
      'Necesitas una app de autenticación, como Google Authenticator, Microsoft Authenticator o Contraseñas del iPhone. Primero, confirma que eres tú.',
    replaceExplanation:
      'Confirma que eres tú. Tu app y tus códigos de recuperación actuales sirven hasta que configures la nueva app.',
    addStep: '1. Agrega Cognate a la app',
    openAuthenticator: 'Abrir autenticador',
    noAuthenticator: 'No se abrió ninguna app de autenticación. Instala una o copia la clave.',
    alternatives: 'O escanea con otro teléfono, o copia la clave.',
    qrCode: 'Código QR para la app de autenticación',
    copyKey: 'Copiar clave',
    confirmStep: '2. Escribe el código que muestra',
    otherDevices: 'Se cerrará la sesión en tus otros dispositivos.',
    submit: 'Activar',
  },
  recovery: {
    title: 'Códigos de recuperación',
    explanation: 'Si pierdes el teléfono, cada uno de estos códigos te permite entrar una vez.',
    shownOnce: 'No volverás a ver estos códigos. Guárdalos fuera de este teléfono.',
    exportHeading: 'Códigos de recuperación de Cognate',
    copy: 'Copiar',
    save: 'Guardar',
    done: 'Listo',
    leaveTitle: '¿Guardaste los códigos?',
    leaveConfirm: 'Ya los guardé',
    replace: 'Generar nuevos códigos de recuperación',
    replaceExplanation: 'Confirma que eres tú. Tus códigos de recuperación actuales dejarán de funcionar.',
    remaining_one: 'Queda {{count}} código',
    remaining_other: 'Quedan {{count}} códigos',
  },
  policy: {
    unitTitle: 'Personal de esta escuela',
    networkTitle: 'Personal de todas las sedes',
    required: 'Obligatoria',
    inherited: 'Exigida por la franquicia',
    optional: 'Opcional',
    unenrolled_one: '{{count}} persona del equipo aún no la configuró.',
    unenrolled_other: '{{count}} personas del equipo aún no la configuraron.',
    allEnrolled: 'Todo el personal ya la configuró.',
    enableFirst: 'Configúrala en tu cuenta antes de cambiar esta opción.',
    require: {
      action: 'Exigirla al personal',
      title: '¿Exigir la verificación en 2 pasos?',
      message:
        'Administradores, secretaría y profesores deberán configurarla para seguir trabajando, incluso en medio de una clase. No afecta a los alumnos ni a sus familias.',
      confirm: 'Exigir',
    },
    makeOptional: {
      action: 'Hacerla opcional',
      title: '¿Hacer opcional la verificación?',
      message: 'Quien ya la usa la conserva y podrá desactivarla.',
      confirm: 'Hacer opcional',
    },
  },
  required: {
    title: 'Configura la verificación en 2 pasos',
    message:
      '{{unitName}} exige que el personal entre con un código de una app de autenticación. Configurarla toma unos dos minutos.',
  },
  noRecoveryCodes: {
    title: 'Sin códigos de recuperación',
    message:
      'Usaste tu último código de recuperación. Configura de nuevo tu app de autenticación para recibir otros y poder entrar la próxima vez.',
  },
  removal: {
    action: 'Yo no lo configuré',
    title: '¿Quitar este autenticador?',
    message:
      'Hazlo solo si lo configuró otra persona. Te unes a la escuela que te invitó, y tus otras cuentas quedan desactivadas hasta que sus escuelas las reactiven.',
    confirm: 'Quitar',
  },
  reset: {
    title: 'Restablecer la verificación',
    explanation:
      'Para quien perdió el teléfono y los códigos de recuperación. Asegúrate de que sea esa persona: se cerrarán sus sesiones y entrará solo con su contraseña.',
    submit: 'Restablecer',
  },
  devices: {
    title: 'Dispositivos conectados',
    hint: 'Si no reconoces un dispositivo, cierra su sesión y cambia tu contraseña.',
    onlyThis: 'Solo tienes sesión abierta en este dispositivo.',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    lastActive: 'Último uso: {{time}}',
    signedIn: 'Entró: {{time}}',
    signOut: 'Cerrar sesión en {{name}}',
    signOutOthers: 'Cerrar las otras sesiones',
    confirmTitle: '¿Cerrar sesión en {{name}}?',
    confirmOthersTitle: '¿Cerrar sesión en los demás dispositivos?',
    confirmMessage: 'Para usar Cognate allí hará falta tu contraseña otra vez.',
    confirm: 'Cerrar sesión',
    signedOut: 'Sesión cerrada',
  },
  email: {
    linkSent: 'Enviamos un enlace de confirmación a {{email}}',
    pending: 'El correo cambiará a {{email}} cuando se confirme el enlace enviado allí.',
    cancel: 'Cancelar cambio',
  },
  paymentDetailsHint: 'Se avisa de este cambio a los demás administradores de la escuela.',
};
