import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  person_archived: 'Ficha de {{name}} archivada',
  person_deleted: 'Ficha de {{name}} eliminada',
  person_restored: 'Ficha de {{name}} restaurada',
  person_updated: 'Datos de {{name}} modificados',
  student_created: 'Alta de {{name}}',
  teacher_created: '{{name}} se unió al profesorado',
};
