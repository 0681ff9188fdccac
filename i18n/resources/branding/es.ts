import type { branding as english } from './en';

export const branding: typeof english = {
  title: 'Logotipo y política de privacidad',
  about: 'Aplicación y privacidad',
  logo: {
    hint: 'Tu logotipo aparece en la aplicación, en los correos y en cada PDF. Una imagen cuadrada se ve mejor.',
    inherited: 'Este es el logotipo de la red. Elige otro para usarlo en esta sede.',
    fromPhotos: 'Desde fotos',
    fromFiles: 'Desde archivos',
    remove: 'Quitar logotipo',
    saved: 'Logotipo guardado',
  },
  policy: {
    title: 'Política de privacidad',
    standard: 'El aviso estándar',
    link: 'Enlace a tu política',
    hint: 'Déjalo en blanco para usar el aviso estándar.',
  },
  appCode: {
    title: 'Código QR de la aplicación',
    message:
      'Las familias apuntan aquí la cámara de su teléfono para descargar la aplicación y encontrar tu escuela.',
    print: 'Imprimir un cartel',
    share: 'Compartir el enlace',
  },
  connect: {
    title: 'Busca tu escuela',
    subtitle: 'Escribe su dirección o pega el enlace de tu invitación.',
    address: 'Dirección de la escuela',
    hint: 'También puedes apuntar la cámara de tu teléfono al código QR de la escuela.',
    submit: 'Buscar escuela',
    confirmTitle: '¿Es esta tu escuela?',
    confirmMessage:
      'Tu contraseña se enviará a {{address}}. Continúa solo si tu escuela te dio esta dirección.',
    confirm: 'Sí, continuar',
    otherAddress: 'Usar otra dirección',
    otherSchoolTitle: 'Este enlace es de otra escuela',
    otherSchoolMessage:
      'Esta aplicación solo funciona con tu escuela. Pregunta a la escuela que envió el enlace cuál usar.',
    signsOut:
      'Se cerrará tu sesión en {{name}}. La asistencia sin enviar queda en este teléfono hasta que vuelvas a entrar allí.',
    change: 'Cambiar de escuela',
  },
  update: {
    title: 'Actualiza Cognate',
    message:
      'Esta versión de la aplicación es demasiado antigua para tu escuela. Actualízala para continuar.',
    attendanceKept: 'La asistencia sin enviar se conserva en este teléfono y se envía tras la actualización.',
    openStore: 'Actualizar en la tienda',
    noStoreLink: 'Actualízala desde donde la instalaste. No la desinstales antes.',
  },
};
