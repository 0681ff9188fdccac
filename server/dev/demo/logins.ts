export const DEMO_PASSWORD = 'cognate-demo';

export const demoEmails = {
  franchisor: 'franchisor@example.com',
  admin: 'admin@example.com',
  secretary: 'secretary@example.com',
  teacher: 'teacher@example.com',
  student: 'student@example.com',
  guardian: 'guardian@example.com',
};

/** Teaches in the first two schools, and has an invitation from the third. */
export const MULTI_UNIT_TEACHER_EMAIL = 'two-schools@example.com';
