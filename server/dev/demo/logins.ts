export const DEMO_PASSWORD = 'cognate-demo';

export const demoEmails = {
  franchisor: 'franchisor@example.com',
  admin: 'admin@example.com',
  secretary: 'secretary@example.com',
  teacher: 'teacher@example.com',
  student: 'student@example.com',
  guardian: 'guardian@example.com',
};
