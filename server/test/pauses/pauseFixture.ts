import { enrolTestStudent, getTranscriptItem, saveTestMarks } from '../factories/attendance.js';
import { createTestClass, listTestLessons } from '../factories/classes.js';
import { createTestSchool, loginAsRole, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';

/** 30 days, with 8 of the class's 44 lessons. */
export const APRIL = { startDate: '2027-04-01', endDate: '2027-04-30' };

/** Ana and Bruno, each owing 25.00 a lesson in four installments of 275.00, due on the 10th from March. */
export async function createPauseFixture(server: TestServer) {
  const { unit, admin } = await createTestSchool(server);
  await updateTestSettings(server, unit.id, { autoCollect: true, defaultDueDay: 10, lateFeePct: 2 });
  const { id: classId } = await createTestClass(admin, { tuitionAmount: '1100.00', installmentCount: 4 });
  const ana = await enrolTestStudent(admin, classId, 'Ana Ribeiro');
  const bruno = await enrolTestStudent(admin, classId, 'Bruno Carvalho');
  const lessons = await listTestLessons(admin, classId);
  const path = `/enrolments/${ana.enrolmentId}`;
  const getInvoice = async () => (await readBody(admin.get(`/invoices?studentId=${ana.id}`))).items[0];
  return {
    unit,
    admin,
    ana,
    lessons,
    path,
    getInvoice,
    loginAsSecretary: () => loginAsRole(server, unit.id, 'secretary'),
    createPause: (body) => readBody(admin.post(`${path}/pauses`, { billing: 'keep', ...body })),
    listPauses: async () => (await readBody(admin.get(path))).pauses,
    listInstallmentValues: async (field: string) =>
      (await getInvoice()).installments.map((item) => item[field]),
    getResult: () => getTranscriptItem(admin, ana.id),
    async isOnRoster(date: string) {
      const { id } = lessons.find((lesson) => lesson.date === date);
      const { students } = await readBody(admin.get(`/lessons/${id}/attendance`));
      return students.some(({ studentId }) => studentId === ana.id);
    },
    /** Holds one lesson per mark of Ana's, from the first. Null leaves her unmarked. */
    async holdLessons(marks: (string | null)[]) {
      for (const [index, mark] of marks.entries()) {
        await saveTestMarks(admin, lessons[index].id, {
          [bruno.id]: 'present',
          ...(mark && { [ana.id]: mark }),
        });
      }
    },
  };
}
