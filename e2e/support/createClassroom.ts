import { createAccount, createEmptySchool, getSchoolDate } from './api';

/** A new school with one class that meets every day, two students enrolled since yesterday, and its teacher. */
export async function createClassroom() {
  const admin = await createEmptySchool();
  const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const startDate = getSchoolDate(-1);
  const { id: classId } = await admin.post('/classes', {
    name: 'English B1',
    level: 'B1',
    teacherId,
    capacity: 10,
    startDate,
    endDate: getSchoolDate(10),
    slots: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '09:00', minutes: 60 })),
  });
  const students = [];
  for (const fullName of ['Ana Ribeiro', 'Bruno Carvalho']) {
    const student = await admin.post('/people', { kind: 'student', fullName });
    await admin.post('/enrolments', { classId, studentId: student.id, startDate });
    students.push(student);
  }
  const { items: lessons } = await admin.get(`/classes/${classId}/lessons`);
  const teacher = await createAccount(admin, { role: 'teacher', personId: teacherId });
  return { admin, teacher, classId, students, lessons };
}
