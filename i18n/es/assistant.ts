import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  title: 'Asistente y FAQ',
  summary: 'Lo que la IA dice a los leads',
  name: 'Asistente de IA',
  introduction:
    'El asistente responde con el perfil de la escuela, los grupos con plazas y estas preguntas. Lo demás pasa a una persona.',
  faq: 'Preguntas',
  add: 'Añadir una pregunta',
  editTitle: 'Editar pregunta',
  question: 'Pregunta',
  answer: 'Respuesta',
  answerHint: 'Cualquiera que escriba a la escuela puede recibir esta información.',
  empty: {
    title: 'Aún no hay preguntas',
    message: 'Empieza por lo que más preguntan: precios, horarios y clases de prueba.',
  },
  deletion: {
    action: 'Eliminar pregunta',
    title: '¿Eliminar esta pregunta?',
    message: 'El asistente dejará de dar esta respuesta.',
  },
  tester: {
    label: 'Prueba una pregunta',
    placeholder: 'Pregunta como un lead',
    submit: 'Preguntar',
    addAnswer: 'Responder',
    outcomes: {
      handover: 'Esto pasaría a una persona.',
      failed: 'El asistente no respondió. El lead no tendría respuesta y tú recibirías una tarea.',
      not_configured:
        'El asistente está desactivado en este servidor, así que cada mensaje pasa a ser una tarea.',
    },
  },
};
