import type { people as english } from '../en/people.js';

export const people: typeof english = {
  adultReview: {
    title: '{{name}} cumplió {{age}} años. ¿Sus tutores conservan el acceso?',
    note: 'Pregúntale al alumno. Para terminar el acceso de un tutor, quítalo en Familia, en la ficha del alumno.',
  },
};
