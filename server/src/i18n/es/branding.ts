import type { branding as english } from '../en/branding.js';

export const branding: typeof english = {
  page: {
    openApp: 'Abrir Cognate',
    appStore: 'Descargar en el App Store',
    playStore: 'Descargar en Google Play',
    address: 'Si la aplicación pide la dirección de tu escuela, escribe',
    privacyPolicy: 'Política de privacidad',
  },
  join: {
    title: 'Descarga la aplicación de la escuela',
    message:
      '{{name}} usa Cognate para clases, notas y pagos. Instálala, ábrela desde aquí e inicia sesión con la cuenta que te dio la escuela.',
  },
  poster: {
    title: 'Nuestra escuela en tu teléfono',
    scan: 'Apunta la cámara de tu teléfono a este código para ver clases, notas y pagos en la aplicación Cognate.',
    address: 'O instala Cognate y escribe esta dirección:',
  },
  privacy: {
    title: 'Aviso de privacidad',
    sections: [
      {
        heading: 'Quién guarda tus datos',
        body: '{{name}} opera este servidor y es responsable de sus datos. La aplicación solo se comunica con este servidor y no tiene publicidad ni rastreo.',
      },
      {
        heading: 'Qué se guarda',
        body: 'Nombres, contactos, documentos y fotos de alumnos, tutores y profesores; matrículas, asistencia, notas y observaciones de cuidado; facturas y pagos; contratos, mensajes y registros de acceso.',
      },
      {
        heading: 'Para qué',
        body: 'Para enseñar, cobrar, conservar los registros que exige la ley y contactarte sobre clases y pagos.',
      },
      {
        heading: 'Quién puede verlos',
        body: 'El personal de la escuela y su franquiciador, si lo tiene. Los profesores solo ven lo necesario para enseñar. Cuando la escuela los usa, sus proveedores de correo, WhatsApp y pagos tratan mensajes y pagos, y un proveedor de IA trata los mensajes de los interesados.',
      },
      {
        heading: 'Tus opciones',
        body: 'En la aplicación, abre los ajustes y toca «Tus datos» para pedir una copia o la eliminación de tus datos. También puedes pedirlo en recepción. Los registros financieros y académicos pueden conservarse sin tu nombre.',
      },
    ],
  },
};
