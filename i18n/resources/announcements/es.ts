import type { announcements as english } from './en';

export const announcements: typeof english = {
  title: 'Comunicados',
  one: 'Comunicado',
  read: 'Leído',
  openPdf: 'Abrir el PDF',
  sharePhoto: 'Guardar o compartir la foto',
  writeToClass: 'Enviar un comunicado',
  empty: {
    title: 'Aún no hay comunicados',
    message: 'Escribe una vez a muchas familias y mira quién lo ha leído.',
  },
  audiences: {
    class: 'Un grupo',
    unit: 'Toda la escuela',
    network: 'Toda la red',
  },
  form: {
    title: 'Nuevo comunicado',
    audience: 'Para',
    class: 'Grupo',
    subject: 'Título (opcional)',
    text: 'Mensaje',
    attach: 'Adjuntar foto o PDF',
    removeAttachment: 'Quitar el adjunto',
    sendsCopies: 'Enviar también fuera de la aplicación',
    sendsCopiesHint:
      'Por correo o WhatsApp, según eligió la escuela. Desde las 21:00, espera hasta las 08:00.',
    send: 'Enviar',
    sent: 'Comunicado enviado',
  },
  reach: {
    app: 'Aplicación',
    whatsApp: 'WhatsApp',
    email: 'Correo',
    none: 'No lo recibe',
  },
  preview: {
    title: 'Quién lo recibe',
    families_one: 'La familia de {{total}} alumno',
    families_other: 'Las familias de {{total}} alumnos',
    app: 'En la aplicación',
    whatsApp: 'Por WhatsApp',
    email: 'Por correo',
    unreached_one: 'La familia de {{count}} alumno no lo recibirá.',
    unreached_other: 'Las familias de {{count}} alumnos no lo recibirán.',
    show: 'Mostrar alumnos',
    hide: 'Ocultar alumnos',
    more: 'Y {{total}} más',
  },
  delivery: {
    sending: 'Enviando… {{percent}}',
    sendingHint: 'Puedes salir de esta pantalla. El envío continúa.',
    readBy: 'Leído por {{readCount}} de {{total}}',
    readHint: 'Tutores y alumnos que lo abrieron en la aplicación.',
    families: 'Familias',
    noFamilies: 'Ninguna familia lo ha recibido aún.',
  },
  delete: {
    action: 'Eliminar comunicado',
    title: '¿Eliminar este comunicado?',
    message:
      'Desaparece de la aplicación de las familias. Los correos y mensajes de WhatsApp ya enviados no se pueden retirar.',
    done: 'Comunicado eliminado',
  },
};
