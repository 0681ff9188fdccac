import { createTestClass, createTestEnrolment } from '../../factories/classes.js';
import { createHtmlFile, createTestDocument, readLinkedFile } from '../../factories/documents.js';
import { createTestStudent } from '../../factories/people.js';
import { createTestSchool } from '../../factories/users.js';
import { readBody } from '../../support/testClient.js';

/** A school, a class and a student who is not enrolled yet. Auto-collect is on unless `settings` says otherwise. */
export async function createTermsFixture(server, classOverrides = {}, settings = {}) {
  const { unit, admin } = await createTestSchool(server);
  await readBody(admin.patch('/settings', { autoCollect: true, ...settings }));
  const { id: classId } = await createTestClass(admin, classOverrides);
  const { id: studentId } = await createTestStudent(admin);

  async function fillContract(html = '{{enrolment.total}}') {
    const { id } = await createTestDocument(admin, studentId, createHtmlFile(html));
    const page = String(await readLinkedFile(server, admin, id));
    return /<body>(.*)<\/body>/s.exec(page)?.[1].replaceAll('\u00a0', ' ');
  }

  return {
    unit,
    admin,
    classId,
    studentId,
    fillContract,
    enrol: (overrides = {}) => createTestEnrolment(admin, { classId, studentId, ...overrides }),
    preview: (overrides = {}) =>
      readBody(admin.post('/enrolments/preview', { classId, studentId, ...overrides })),
    listInvoices: async (staff = admin) =>
      (await readBody(staff.get('/invoices'))).items.sort((first, second) => first.number - second.number),
  };
}
