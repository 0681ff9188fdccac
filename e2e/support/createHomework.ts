import { createAccount } from './api';
import { createTrial } from './createTrial';

/** Yesterday's lesson left a topic, a note and homework. Today's has a guest, and Ana has a login. */
export async function createHomework() {
  const trial = await createTrial();
  const { admin, teacher, students, lessons } = trial;
  const student = await createAccount(admin, { role: 'student', personId: students[0].id });
  const { homework } = await teacher.put(`/lessons/${lessons[0].id}/attendance`, {
    topic: 'At the airport',
    note: 'Stopped at exercise 3',
    homework: { text: 'Page 42, 1 to 4' },
  });
  return { ...trial, student, homework };
}
