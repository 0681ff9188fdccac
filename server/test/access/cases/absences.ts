import { createReportedAbsence } from '../../factories/makeUps.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases, AccessRequest } from '../accessFixture.js';

type Absence = Awaited<ReturnType<typeof createReportedAbsence>>;

function defineAbsenceCase(createRequest: (absence: Absence) => AccessRequest): AccessCases[string] {
  return async ({ admin, studentPerson }) =>
    createRequest(await createReportedAbsence(admin, studentPerson.id));
}

const listCase = defineAbsenceCase(({ studentId, missedLessonId }) => ({
  privateIds: [studentId, missedLessonId],
}));
const equivalenceCase = defineAbsenceCase(({ classId, hostClassId }) => ({
  params: { id: classId, otherClassId: hostClassId },
}));

export const accessCases: AccessCases = {
  listReportableLessons: listCase,
  listAbsences: listCase,
  reportAbsence: defineAbsenceCase(({ studentId, missedLessonId }) => ({
    params: { id: studentId, lessonId: missedLessonId },
    body: { reason: 'travel' },
  })),
  withdrawAbsenceReport: defineAbsenceCase(({ studentId, missedLessonId }) => ({
    params: { id: studentId, lessonId: missedLessonId },
  })),
  listMakeUpLessons: defineAbsenceCase(({ studentId, missedLessonId }) => ({
    params: { id: studentId },
    query: { missedLessonId },
  })),
  bookGuest: defineAbsenceCase(({ studentId, missedLessonId, hostLessonId }) => ({
    params: { id: hostLessonId },
    body: { studentId, missedLessonId },
  })),
  async cancelMakeUp({ admin, studentPerson }) {
    const { studentId, missedLessonId, hostLessonId } = await createReportedAbsence(admin, studentPerson.id);
    const { id } = await readBody(
      admin.post(`/lessons/${hostLessonId}/guests`, { studentId, missedLessonId }),
    );
    return { params: { id } };
  },
  listEquivalentClasses: defineAbsenceCase(({ classId }) => ({ params: { id: classId } })),
  addEquivalentClass: equivalenceCase,
  removeEquivalentClass: equivalenceCase,
};
