import { createEmptySchool, getSchoolDate } from './api';

const teacherNames = [
  'Marta Lopes',
  'Theo Almeida',
  'Nubia Reis',
  'Caio Prado',
  'Elisa Moraes',
  'Diego Ferraz',
  'Helena Souza',
  'Yuki Mori',
  'Rui Carvalho',
  'Olga Nunes',
];

/** A school whose teachers each gave one lesson of 90 minutes at 60 an hour, in the month that Teacher pay opens on. */
export async function createPaySchool(teacherCount = 1) {
  const admin = await createEmptySchool();
  const date = getSchoolDate(-20);
  const teacherIds = [];
  for (const fullName of teacherNames.slice(0, teacherCount)) {
    const { id: teacherId } = await admin.post('/people', { kind: 'teacher', fullName });
    await admin.post(`/people/${teacherId}/pay-rates`, { hourlyRate: '60', startDate: date });
    const { id: classId } = await admin.post('/classes', {
      name: 'English B1',
      level: 'B1',
      teacherId,
      capacity: 10,
      startDate: date,
      endDate: date,
      slots: [{ weekday: new Date(date).getUTCDay() || 7, start: '09:00', minutes: 90 }],
    });
    const { items: lessons } = await admin.get(`/classes/${classId}/lessons`);
    await admin.put(`/lessons/${lessons[0].id}/attendance`, { marks: [] });
    teacherIds.push(teacherId);
  }
  return { admin, teacherIds, month: date.slice(0, 7) };
}
