import { describe, expect, test, vi } from 'vitest';
import { createUnitContext } from '../../src/access/unitContext.js';
import { getClass } from '../../src/modules/classes/index.js';
import { renderPdf } from '../../src/pdf/renderPdf.js';
import { renderCertificates } from '../../src/workflows/terms/certificateService.js';
import { storeClassResults } from '../../src/workflows/terms/closingService.js';
import { findUncertifiedEnrolments } from '../../src/workflows/terms/queries.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { readLinkedFile } from '../factories/documents.js';
import { createTestAssessment, saveTestScores } from '../factories/grades.js';
import { listTestNotifications } from '../factories/notifications.js';
import { createTestSchool, loginAsRole, updateTestSettings } from '../factories/users.js';
import { readPdfPages, readPdfText } from '../support/readPdf.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A student with a 7, in a class of eight lessons of 90 minutes that ended on 24 February. */
async function createFinishedCourse(startDate = '2027-02-01') {
  const { unit, admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin, { endDate: '2027-02-24' });
  const { id: enrolmentId, studentId } = await createTestEnrolment(admin, { classId, startDate });
  const assessment = await createTestAssessment(admin, classId, { date: '2027-02-24' });
  await saveTestScores(admin, assessment.id, { [studentId]: 7 });
  const closeClass = (body = {}) => readBody(admin.post(`/classes/${classId}/close`, body));
  const listDocuments = async () => (await readBody(admin.get('/documents').query({ studentId }))).items;
  const readText = async ({ id }) => readPdfText(await readLinkedFile(server, admin, id));

  async function issueCertificate() {
    await closeClass();
    await server.runJobs();
    return (await listDocuments())[0];
  }
  return {
    unit,
    admin,
    classId,
    enrolmentId,
    studentId,
    closeClass,
    issueCertificate,
    listDocuments,
    readText,
  };
}

describe('a certificate', () => {
  test('of a student who joined on the last day has that day and its hours', async () => {
    const { issueCertificate, readText } = await createFinishedCourse('2027-02-24');
    expect(await readText(await issueCertificate())).toContain(
      '1.5 hours held from 24 February 2027 to 24 February 2027',
    );
  });

  test('leaves out the hours of a pause', async () => {
    const { admin, enrolmentId, issueCertificate, readText } = await createFinishedCourse();
    const pause = { startDate: '2027-02-08', endDate: '2027-02-14', billing: 'keep' };
    await readBody(admin.post(`/enrolments/${enrolmentId}/pauses`, pause));
    expect(await readText(await issueCertificate())).toContain('9 hours');
  });
});

describe('reissueCertificate', () => {
  test('prints the corrected name', async () => {
    const { admin, studentId, issueCertificate, readText } = await createFinishedCourse();
    const { id } = await issueCertificate();
    await readBody(admin.patch(`/people/${studentId}`, { fullName: 'Anna Ribeiro' }));
    expect(await readText(await readBody(admin.post(`/documents/${id}/reissue`)))).toContain('Anna Ribeiro');
  });

  test("replaces the student's notification of the previous certificate", async () => {
    const { unit, admin, studentId, issueCertificate } = await createFinishedCourse();
    const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
    const { id } = await readBody(admin.post(`/documents/${(await issueCertificate()).id}/reissue`));
    const notifications = await listTestNotifications(student);
    expect(notifications.filter(({ kind }) => kind === 'certificate')).toMatchObject([{ recordId: id }]);
  });

  test('withdraws the previous certificate', async () => {
    const { admin, issueCertificate, listDocuments } = await createFinishedCourse();
    const { id } = await readBody(admin.post(`/documents/${(await issueCertificate()).id}/reissue`));
    expect(await listDocuments()).toMatchObject([{ id }]);
  });
});

describe("a certificate's verification page", () => {
  const getPage = ({ id }) => createTestClient(server).get(`/certificates/${id}`);

  async function createCertificate() {
    const course = await createFinishedCourse();
    return { ...course, certificate: await course.issueCertificate() };
  }

  test('is the QR code of a one-page certificate', async () => {
    const { admin, unit, classId } = await createFinishedCourse();
    await storeClassResults(await admin.createContext(), classId, { resolutions: [] });
    const context = await createUnitContext(server.createContext(), unit.id);
    const renderSpy = vi.fn(renderPdf);
    const enrolments = await findUncertifiedEnrolments(context, classId);
    const [{ document }] = await renderCertificates(
      context,
      await getClass(context, classId),
      enrolments,
      renderSpy,
    );
    expect(renderSpy.mock.calls[0][0].footerQrCode.text).toBe(
      `${context.config.PUBLIC_URL}/certificates/${document.id}`,
    );
    expect(await readPdfPages(document.file.content)).toEqual([expect.stringContaining('Scan to verify')]);
  });

  test('shows what was printed, and not a later name', async () => {
    const { admin, studentId, certificate } = await createCertificate();
    await readBody(admin.patch(`/people/${studentId}`, { fullName: 'Anna Ribeiro' }));
    const { text } = await getPage(certificate);
    expect(text).toContain(certificate.studentName);
    expect(text).toContain('Final grade 7.0');
    expect(text).not.toContain('Anna Ribeiro');
  });

  test('says replaced, without the name, after a reissue that corrects it', async () => {
    const { admin, studentId, certificate } = await createCertificate();
    await readBody(admin.patch(`/people/${studentId}`, { fullName: 'Anna Ribeiro' }));
    await readBody(admin.post(`/documents/${certificate.id}/reissue`));
    const { text } = await getPage(certificate);
    expect(text).toContain('This certificate was replaced');
    expect(text).not.toContain(certificate.studentName);
  });

  test('confirms a reissued certificate', async () => {
    const { admin, certificate } = await createCertificate();
    const replacement = await readBody(admin.post(`/documents/${certificate.id}/reissue`));
    expect((await getPage(replacement)).text).toContain('This certificate is genuine');
  });

  test('says withdrawn while the class is reopened', async () => {
    const { admin, classId, certificate } = await createCertificate();
    await readBody(admin.post(`/classes/${classId}/reopen`));
    expect((await getPage(certificate)).text).toContain('This certificate was withdrawn');
  });

  test('confirms the printed copy again when the class closes with the same result', async () => {
    const { admin, classId, certificate, issueCertificate } = await createCertificate();
    await readBody(admin.post(`/classes/${classId}/reopen`));
    await issueCertificate();
    expect((await getPage(certificate)).text).toContain('This certificate is genuine');
  });

  test('returns 404 once the student is anonymized', async () => {
    const { admin, studentId, certificate } = await createCertificate();
    await readBody(admin.post(`/people/${studentId}/archive`));
    await readBody(admin.post(`/people/${studentId}/anonymize`));
    expect((await getPage(certificate)).status).toBe(404);
  });
});

describe('a class that closes again after the passing grade was raised', () => {
  test.each([
    [undefined, 'passed'],
    [true, 'failed'],
  ])('with usesCurrentPassMarks %s gives %s', async (usesCurrentPassMarks, expectedResult) => {
    const { unit, admin, classId, closeClass } = await createFinishedCourse();
    await closeClass();
    await updateTestSettings(server, unit.id, { passingGrade: 8 });
    await readBody(admin.post(`/classes/${classId}/reopen`));
    expect((await closeClass({ usesCurrentPassMarks })).results).toMatchObject([{ result: expectedResult }]);
  });
});
