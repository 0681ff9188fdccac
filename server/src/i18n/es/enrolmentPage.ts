import type { enrolmentPage as english } from '../en/enrolmentPage.js';

export const enrolmentPage: typeof english = {
  form: {
    title: 'Inscríbete en {{name}}',
    message:
      'Cuéntanos quién quiere aprender y te contactaremos para hablar del nivel, una clase de prueba y el precio.',
    classesTitle: 'Grupos con plazas',
    noClasses: 'Ahora no hay grupos con plazas. Deja tus datos y te avisaremos de los próximos.',
    requestTitle: 'Pedir una plaza',
    name: 'Tu nombre',
    phone: 'Teléfono o WhatsApp',
    learnersTitle: '¿Quién va a estudiar?',
    learnersHint: 'Si eres tú, escribe tu propio nombre.',
    learnerName: 'Nombre del alumno',
    age: 'Edad',
    class: 'Grupo',
    undecided: 'Ayúdenme a elegir',
    anotherLearner: 'Otro alumno',
    submit: 'Enviar solicitud',
  },
  consent:
    'Acepto que {{name}} guarde estos datos según su política de privacidad y me contacte por teléfono o WhatsApp. Soy mayor de edad y responsable de los menores indicados aquí.',
  startsOn: 'Empieza el {{date}}',
  seats_one: '{{count}} plaza',
  seats_other: '{{count}} plazas',
  errors: {
    invalid: 'Aún no se ha enviado nada. Revisa los campos marcados.',
    rateLimited:
      'Llegaron demasiadas solicitudes desde esta conexión. Inténtalo en una hora o contacta con la escuela.',
    name: 'Escribe tu nombre.',
    phone: 'Escribe un teléfono con su código de área.',
    learnerName: 'Escribe el nombre del alumno.',
    age: 'Escribe la edad en años, como 9.',
    consent: 'Necesitamos tu autorización para contactarte.',
  },
  sent: {
    title: 'Solicitud enviada',
    message:
      'Gracias. {{name}} te contactará en el número que indicaste. La plaza será tuya cuando la escuela confirme la matrícula.',
  },
  unavailable: {
    title: 'Esta página no está disponible',
    message: 'Para inscribirte, contacta directamente con la escuela.',
  },
  poster: {
    title: 'Matrícula abierta',
    scan: 'Apunta la cámara de tu teléfono a este código para ver los grupos con plazas y pedir la tuya.',
  },
  staff: {
    task: 'Responder a la solicitud de matrícula de {{name}}',
    noClass: 'sin grupo elegido',
    consent: '{{name}} autorizó el contacto en la página de matrícula.',
  },
};
