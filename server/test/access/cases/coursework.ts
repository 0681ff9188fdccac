import { createTestClass, createTestEnrolment, getTestLesson } from '../../factories/classes.js';
import { createJpegFile, createPdfFile, uploadTestFile } from '../../factories/documents.js';
import { setTestHomework } from '../../factories/homework.js';
import { createTestHeldMaterial, createTestMaterial } from '../../factories/inventory.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

const pdfFile = await createPdfFile();

async function createTaughtClass({ admin, teacherPerson, studentPerson }) {
  const { id: classId } = await createTestClass(admin, { teacherId: teacherPerson.id });
  await createTestEnrolment(admin, { classId, studentId: studentPerson.id });
  return classId;
}

async function createHomework(owners) {
  const lesson = await getTestLesson(owners.admin, await createTaughtClass(owners), '2027-03-10');
  const { id } = await setTestHomework(owners.teacher, lesson.id);
  return { params: { id, studentId: owners.studentPerson.id }, lessonId: lesson.id };
}

async function createClassFile(owners) {
  const path = `/classes/${await createTaughtClass(owners)}/files`;
  const { id } = await readBody(uploadTestFile(owners.teacher, path, createJpegFile()));
  return { params: { id } };
}

async function createDigitalTitle({ admin }) {
  return { params: { id: (await createTestMaterial(admin, { format: 'digital' })).id } };
}

export const accessCases: AccessCases = {
  addHomeworkFile: async (owners) => ({
    params: { id: (await createHomework(owners)).lessonId },
    file: createJpegFile(),
  }),
  listHomework: async (owners) => ({ privateIds: [(await createHomework(owners)).params.id] }),
  getHomework: createHomework,
  deleteHomework: createHomework,
  submitHomework: async (owners) => ({ ...(await createHomework(owners)), body: { text: '1 b' } }),
  submitHomeworkPhoto: async (owners) => ({ ...(await createHomework(owners)), file: createJpegFile() }),
  getHomeworkPhoto: async (owners) => {
    const { params } = await createHomework(owners);
    const path = `/homework/${params.id}/students/${params.studentId}/photo`;
    await readBody(uploadTestFile(owners.student, path, createJpegFile()));
    return { params };
  },
  reviewHomework: async (owners) => ({ ...(await createHomework(owners)), body: { isDone: true } }),
  listClassMaterials: async (owners) => ({ privateIds: [(await createClassFile(owners)).params.id] }),
  shareClassLink: async (owners) => ({
    params: { id: await createTaughtClass(owners) },
    body: { title: 'Quiz', url: 'https://example.com/quiz' },
  }),
  shareClassFile: async (owners) => ({
    params: { id: await createTaughtClass(owners) },
    file: createJpegFile(),
  }),
  getClassMaterial: createClassFile,
  getClassMaterialFile: createClassFile,
  deleteClassMaterial: createClassFile,
  getClassStudent: async (owners) => ({
    params: { id: await createTaughtClass(owners), studentId: owners.studentPerson.id },
  }),
  uploadTitlePdf: async (owners) => ({ ...(await createDigitalTitle(owners)), file: pdfFile }),
  deleteTitlePdf: createDigitalTitle,
  getMaterialPdf: async ({ admin, studentPerson }) => {
    const { id } = await createTestHeldMaterial(admin, studentPerson.id, 'withdraw', { format: 'digital' });
    await readBody(uploadTestFile(admin, `/material-titles/${id}/pdf`, pdfFile));
    return { params: { id } };
  },
  previewClassIssue: async (owners) => ({
    ...(await createDigitalTitle(owners)),
    query: { classId: await createTaughtClass(owners) },
  }),
  issueTitleToClass: async (owners) => ({
    ...(await createDigitalTitle(owners)),
    body: { classId: await createTaughtClass(owners) },
  }),
};
