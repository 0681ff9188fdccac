import type { enrolmentPage as english } from './en';

export const enrolmentPage: typeof english = {
  title: 'Página de matrícula',
  summary: 'Un enlace y un código QR que traen interesados',
  switch: 'Página pública',
  switchHint: 'No muestra nombres de alumnos ni de profesores.',
  qrCode: 'Código QR de la página de matrícula',
  classCount_one: 'La página muestra {{count}} grupo con plazas. Cada solicitud llega como interesado.',
  classCount_other: 'La página muestra {{count}} grupos con plazas. Cada solicitud llega como interesado.',
  noClasses: 'Ningún grupo tiene plazas. Las familias aún pueden dejar sus datos.',
  share: 'Compartir el enlace',
  print: 'Imprimir un cartel',
  open: 'Abrir la página',
  off: {
    title: 'Deja que las familias pidan plaza',
    message:
      'Activa la página para obtener un enlace y un código QR. Muestra los grupos con plazas, y cada solicitud crea un interesado.',
    askAdmin: 'La página está desactivada. Un administrador puede activarla aquí.',
  },
};
