import type { portal as english } from '../en/portal';

export const portal: typeof english = {
  noStudents: {
    title: 'Ningún alumno vinculado',
    message: 'Pide a la escuela que vincule a tus hijos con esta cuenta.',
  },
};
