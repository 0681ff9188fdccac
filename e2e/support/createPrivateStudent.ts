import { createAccount, createEmptySchool, getSchoolDate } from './api';

/** A new school with a teacher and an adult student, who have accounts. */
export async function createPrivateSchool() {
  const admin = await createEmptySchool();
  const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName: 'Théo Almeida' });
  const { id: studentId } = await admin.post('/people', { kind: 'student', fullName: 'Caio Reis' });
  const teacher = await createAccount(admin, { role: 'teacher', personId: teacherId });
  const student = await createAccount(admin, { role: 'student', personId: studentId });
  return { admin, teacher, student, teacherId, studentId };
}

/** The student has ten hours, one of them booked in three days. The teacher is available every afternoon. */
export async function createPrivateStudent() {
  const school = await createPrivateSchool();
  const { admin, teacherId, studentId } = school;
  const { id: packageId } = await admin.post('/hour-packages', {
    studentId,
    teacherId,
    minutes: 600,
    price: '1200',
  });
  const windows = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '13:00', end: '18:00' }));
  await admin.put(`/people/${teacherId}/availability`, { windows });
  const booking = { date: getSchoolDate(3), start: '14:30', minutes: 60 };
  const lesson = await admin.post(`/hour-packages/${packageId}/lessons`, booking);
  return { ...school, packageId, lessonId: lesson.id };
}
