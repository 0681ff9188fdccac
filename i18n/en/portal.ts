export const portal = {
  noStudents: {
    title: 'No students linked',
    message: 'Ask the school to link your children to this account.',
  },
};
