import type { trials as english } from '../en/trials.js';

export const trials: typeof english = {
  followUp: {
    attended: {
      title: 'Dar retorno sobre a aula experimental de {{name}}',
      note: 'Veio à aula de {{className}} em {{date}}.',
    },
    missed: {
      title: '{{name}} faltou à aula experimental',
      note: 'Não veio à aula de {{className}} em {{date}}. Ofereça outro dia.',
    },
    unmarked: {
      title: 'Dar retorno sobre a aula experimental de {{name}}',
      note: 'Aula de {{className}} em {{date}}. O professor ainda não marcou a presença.',
    },
    suggestion: 'O professor sugere o nível {{level}}.',
  },
  cancelled: {
    title: 'Remarcar a aula experimental de {{name}}',
    note: 'A aula de {{date}} às {{start}} foi cancelada.',
  },
  moved: {
    title: 'Confirmar a aula experimental de {{name}}',
    note: 'A aula agora é em {{date}} às {{start}}. Confira se o horário serve.',
  },
};
