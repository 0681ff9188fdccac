export const activity = {
  person_archived: '{{name}} was archived',
  person_deleted: '{{name}} was deleted',
  person_restored: '{{name}} was restored',
  person_updated: '{{name}}’s details changed',
  student_created: '{{name}} was registered',
  teacher_created: '{{name}} joined as a teacher',
};
