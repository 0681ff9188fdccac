import type { trials as english } from '../en/trials.js';

export const trials: typeof english = {
  followUp: {
    attended: {
      title: 'Dar seguimiento a la clase de prueba de {{name}}',
      note: 'Vino a {{className}} el {{date}}.',
    },
    missed: {
      title: '{{name}} faltó a la clase de prueba',
      note: 'No vino a {{className}} el {{date}}. Ofrece otro día.',
    },
    unmarked: {
      title: 'Dar seguimiento a la clase de prueba de {{name}}',
      note: 'Clase de {{className}} el {{date}}. El profesor aún no marcó la asistencia.',
    },
    suggestion: 'El profesor sugiere el nivel {{level}}.',
  },
  cancelled: {
    title: 'Reprogramar la clase de prueba de {{name}}',
    note: 'La clase del {{date}} a las {{start}} se canceló.',
  },
  moved: {
    title: 'Confirmar la clase de prueba de {{name}}',
    note: 'La clase ahora es el {{date}} a las {{start}}. Confirma que le viene bien.',
  },
};
