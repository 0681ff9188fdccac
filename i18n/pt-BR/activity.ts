import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  person_archived: 'Cadastro de {{name}} arquivado',
  person_deleted: 'Cadastro de {{name}} excluído',
  person_restored: 'Cadastro de {{name}} restaurado',
  person_updated: 'Dados de {{name}} alterados',
  student_created: 'Cadastro de {{name}}',
  teacher_created: '{{name}} entrou para a equipe',
};
