import { randomUUID } from 'node:crypto';
import { createUnitContext } from '../../src/access/unitContext.js';
import { reportPayment } from '../../src/modules/checkout/notices/noticeService.js';
import { queueUnitReminders } from '../../src/modules/reminders/scheduleService.js';
import { createOfxFile, createTestStatement } from '../factories/bankStatements.js';
import { createClassInput, createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createPriceChange, createTestCourse, publishTestCourse } from '../factories/courses.js';
import { createTestDocument, createTestTemplate, uploadTestFile } from '../factories/documents.js';
import { createTestAssessment, saveTestScores } from '../factories/grades.js';
import { setTestHomework } from '../factories/homework.js';
import { postTestBooking, sellTestPackage } from '../factories/hourPackages.js';
import { postMaterialTransaction } from '../factories/inventory.js';
import { createTestLead } from '../factories/leads.js';
import { getUpcomingTestLesson } from '../factories/trials.js';
import { createTestStudent, testPhoto } from '../factories/people.js';
import { setTestTerms, TEST_TERMS } from '../factories/royalties.js';
import { createFullClass, createTestRenewalOffer } from '../factories/seatHolds.js';
import { addTestExtra } from '../factories/teacherPay.js';
import { requestTestMove } from '../factories/studentMoves.js';
import { createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { TERM, type FixtureName } from './raceFixture.js';

interface Operation {
  /** The fixtures that have the operation's records. It is raced against the others of each one. */
  fixtures: FixtureName[];
  /** Runs before the race. Its result is the second argument of `send`. */
  prepare?(fixture): Promise<unknown>;
  send(fixture, prepared): PromiseLike<unknown>;
}

function defineOperation(
  fixtures: FixtureName[],
  send: Operation['send'],
  prepare?: Operation['prepare'],
): Operation {
  return { fixtures, send, prepare };
}

async function preparePaymentNotice({ server, unitId, installmentId, admin }) {
  const context = await createUnitContext(server.createContext(), unitId);
  await reportPayment(context, { installmentIds: [installmentId] });
  return (await readBody(admin.get('/payment-notices'))).items[0];
}

async function prepareBankStatement({ admin, invoiceId, student }) {
  const [installment] = (await readBody(admin.get(`/invoices/${invoiceId}`))).installments;
  const credit = { amount: installment.amountDue, memo: `PIX ${student.guardian.fullName}` };
  return createTestStatement(admin, createOfxFile([credit]));
}

const prepareHourPackage = ({ admin, studentId, teacherId }) =>
  sellTestPackage(admin, { studentId, teacherId });

const prepareClassInput = ({ admin, teacherId }) =>
  createClassInput(admin, { ...TERM, teacherId, tuitionAmount: '100.50' });

async function prepareClosedClass({ admin, studentId, teacherId }) {
  const { id: classId } = await createTestClass(admin, { ...TERM, teacherId });
  await createTestEnrolment(admin, { classId, studentId });
  await readBody(admin.post(`/classes/${classId}/close`, {}));
  return classId;
}

async function prepareMove({ server, unitId, admin, studentId }) {
  const { unit, admin: receiver } = await createTestSchool(server, { parentUnitId: unitId });
  return { receiver, move: await requestTestMove(admin, studentId, unit.id) };
}

async function loginAsFranchisor({ server }) {
  const headOffice = await createTestUnit(server, { name: 'Head office' });
  return loginAsRole(server, headOffice.id, 'franchisor');
}

async function prepareRoyaltyTerms(fixture) {
  const franchisor = await loginAsFranchisor(fixture);
  await setTestTerms(franchisor, fixture.unitId, { startMonth: '2027-02', minimumAmount: '600' });
  return franchisor;
}

const prepareHomework = ({ admin, lessonId }) => setTestHomework(admin, lessonId);

/** Creates the room, or finds the one that the other operation of the pair has prepared. */
async function prepareRoom({ admin }, name = 'Blue') {
  await admin.post('/rooms', { name });
  return (await readBody(admin.get('/rooms'))).items.find((room) => room.name === name);
}

/** To race a new kind of write against the others, add its entry. */
export const operations = {
  editPerson: defineOperation(['new', 'archived'], ({ admin, student }) =>
    admin.patch(`/people/${student.id}`, { fullName: `${student.fullName} Neto` }),
  ),
  acceptMove: defineOperation(
    ['enrolled'],
    (_fixture, { receiver, move }) => receiver.post(`/student-moves/${move.id}/accept`),
    prepareMove,
  ),
  markAsLeft: defineOperation(['enrolled'], ({ admin, studentId }) =>
    admin.patch(`/people/${studentId}`, { status: 'left' }),
  ),
  removePerson: defineOperation(['new', 'enrolled'], ({ admin, studentId }) =>
    admin.delete(`/people/${studentId}`),
  ),
  archivePerson: defineOperation(['new', 'enrolled'], ({ admin, studentId }) =>
    admin.post(`/people/${studentId}/archive`),
  ),
  sellHourPackage: defineOperation(['new'], ({ admin, studentId, teacherId }) =>
    admin.post('/hour-packages', { studentId, teacherId, minutes: 600, price: '1000.00' }),
  ),
  bookPrivateLesson: defineOperation(
    ['enrolled'],
    ({ admin }, { id }) => postTestBooking(admin, id),
    prepareHourPackage,
  ),
  settleHourPackage: defineOperation(
    ['enrolled'],
    ({ admin }, { id }) => admin.post(`/hour-packages/${id}/settlement`, {}),
    prepareHourPackage,
  ),
  replaceGuardian: defineOperation(['new', 'enrolled', 'archived'], ({ admin, student }) =>
    admin.post(`/people/${student.id}/guardians`, {
      fullName: 'Olga Reis',
      replacesGuardianId: student.guardianId,
      moveOpenInvoices: true,
    }),
  ),
  removeGuardian: defineOperation(['new', 'archived'], ({ admin, student }) =>
    admin.delete(`/people/${student.id}/guardians/${student.guardianId}`),
  ),
  deleteGuardian: defineOperation(['new'], ({ admin, student }) =>
    admin.delete(`/guardians/${student.guardianId}`),
  ),
  mergeStudent: defineOperation(
    ['new'],
    ({ admin, studentId }, kept) => admin.post(`/people/${kept.id}/merge`, { duplicateId: studentId }),
    ({ admin }) => createTestStudent(admin),
  ),
  setPhoto: defineOperation(['new', 'archived'], ({ admin, studentId }) =>
    uploadTestFile(admin, `/people/${studentId}/photo`, testPhoto),
  ),
  restorePerson: defineOperation(['archived'], ({ admin, studentId }) =>
    admin.post(`/people/${studentId}/restore`),
  ),
  anonymizePerson: defineOperation(['archived'], ({ admin, studentId }) =>
    admin.post(`/people/${studentId}/anonymize`),
  ),
  anonymizeSibling: defineOperation(['archived'], ({ admin, siblingId }) =>
    admin.post(`/people/${siblingId}/anonymize`),
  ),
  inviteStudent: defineOperation(['new', 'archived'], ({ admin, studentId }) =>
    admin.post('/users', { role: 'student', personId: studentId, email: `${randomUUID()}@example.com` }),
  ),
  generateContract: defineOperation(
    ['archived'],
    ({ admin, studentId }, template) => admin.post('/documents', { templateId: template.id, studentId }),
    ({ admin }) => createTestTemplate(admin),
  ),
  acceptContract: defineOperation(
    ['archived'],
    ({ admin }, contract) => admin.post(`/documents/${contract.id}/accept`, { fullName: 'Paula Carvalho' }),
    ({ admin, studentId }) => createTestDocument(admin, studentId),
  ),
  sendReminder: defineOperation(['archived'], ({ admin, studentId }) =>
    admin.post(`/students/${studentId}/reminders`),
  ),
  resendFailedMessages: defineOperation(['archived'], ({ admin }) => admin.post('/messages/resend')),
  sendMessage: defineOperation(['archived'], ({ admin, studentId }) =>
    admin.post(`/conversations/${studentId}/messages`, { text: 'Hello' }),
  ),
  queueReminders: defineOperation(['archived'], async ({ server, unitId }) =>
    queueUnitReminders(await createUnitContext(server.createContext(), unitId)),
  ),

  createClass: defineOperation(
    ['new'],
    ({ admin }, input) => admin.post('/classes', input),
    prepareClassInput,
  ),
  extendClass: defineOperation(['new'], ({ admin, emptyClassId }) =>
    admin.patch(`/classes/${emptyClassId}`, { endDate: '2027-04-30' }),
  ),
  deleteClass: defineOperation(['new'], ({ admin, emptyClassId }) =>
    admin.delete(`/classes/${emptyClassId}`),
  ),
  createHoliday: defineOperation(['new', 'enrolled'], ({ admin }) =>
    admin.post('/holidays', { name: 'Easter', startDate: '2027-03-29', endDate: '2027-04-05' }),
  ),
  issuePendingCharges: defineOperation(['enrolled'], ({ admin }) => admin.post('/pending-charges/issue', {})),
  enrolStudent: defineOperation(['new', 'enrolled'], ({ admin, studentId, emptyClassId, materialIds }) =>
    admin.post('/enrolments', { classId: emptyClassId, studentId, materialIds }),
  ),
  enrolFamily: defineOperation(['new', 'enrolled'], ({ admin, studentId, emptyClassId, materialIds }) =>
    admin.post('/family-enrolments', {
      adults: [{ fullName: 'Rita Alves' }],
      learners: [{ studentId, classId: emptyClassId, materialIds }],
      firstPayment: { method: 'cash' },
    }),
  ),
  enrolOtherStudent: defineOperation(
    ['enrolled'],
    ({ admin, emptyClassId }, student) =>
      admin.post('/enrolments', { classId: emptyClassId, studentId: student.id }),
    ({ admin }) => createTestStudent(admin),
  ),
  acceptSeatOffer: defineOperation(
    ['new'],
    ({ admin }, offer) => admin.post(`/seat-holds/${offer.id}/accept`, {}),
    ({ admin, studentId }) => createTestRenewalOffer(admin, studentId, { tuitionAmount: null }),
  ),
  addToWaitingList: defineOperation(
    ['new', 'enrolled'],
    ({ admin, studentId }, { classId }) => admin.post(`/classes/${classId}/waiting-list`, { studentId }),
    ({ admin }) => createFullClass(admin),
  ),
  transferEnrolment: defineOperation(['enrolled'], ({ admin, enrolmentId, emptyClassId }) =>
    admin.post(`/enrolments/${enrolmentId}/transfer`, { classId: emptyClassId }),
  ),
  cancelEnrolment: defineOperation(['enrolled'], ({ admin, enrolmentId }) =>
    admin.post(`/enrolments/${enrolmentId}/cancel`, {}),
  ),
  voidEnrolment: defineOperation(['enrolled'], ({ admin, enrolmentId }) =>
    admin.post(`/enrolments/${enrolmentId}/void`),
  ),
  undoEnrolmentChange: defineOperation(
    ['enrolled'],
    ({ admin, enrolmentId }) => admin.post(`/enrolments/${enrolmentId}/undo-change`),
    ({ admin, enrolmentId }) => admin.post(`/enrolments/${enrolmentId}/cancel`, { endDate: '2027-03-31' }),
  ),
  closeClass: defineOperation(['enrolled'], ({ admin, classId }) =>
    admin.post(`/classes/${classId}/close`, {}),
  ),
  reopenClass: defineOperation(
    ['enrolled'],
    ({ admin }, classId) => admin.post(`/classes/${classId}/reopen`),
    prepareClosedClass,
  ),
  tieClassToCourse: defineOperation(
    ['enrolled'],
    ({ admin, classId }, course) => admin.patch(`/classes/${classId}`, { courseId: course.id }),
    ({ admin }) => createTestCourse(admin, { topics: ['Greetings'], passingGrade: 5 }),
  ),
  changeCoursePrice: defineOperation(
    ['enrolled'],
    ({ admin, classId }, course) =>
      admin.post(`/courses/${course.id}/prices`, {
        ...createPriceChange('2020-01-01', '777.00'),
        classIds: [classId],
      }),
    async ({ admin, classId }) => {
      const course = await createTestCourse(admin);
      await readBody(admin.patch(`/classes/${classId}`, { courseId: course.id, tuitionAmount: '600.00' }));
      return course;
    },
  ),
  changeNetworkPrice: defineOperation(
    ['enrolled'],
    ({ unitId }, { franchisor, course }) =>
      franchisor.post(`/courses/${course.id}/network-prices`, {
        ...createPriceChange('2020-01-01', '777.00'),
        currency: 'BRL',
        unitIds: [unitId],
      }),
    async (fixture) => {
      const franchisor = await loginAsFranchisor(fixture);
      const course = await publishTestCourse(franchisor);
      await readBody(fixture.admin.patch(`/classes/${fixture.emptyClassId}`, { courseId: course.id }));
      return { franchisor, course };
    },
  ),
  renewClass: defineOperation(
    ['enrolled'],
    ({ admin, classId, studentId }, input) =>
      admin.post(`/classes/${classId}/renew`, { ...input, studentIds: [studentId] }),
    prepareClassInput,
  ),
  cancelLesson: defineOperation(['enrolled'], ({ admin, lessonId }) =>
    admin.post(`/lessons/${lessonId}/cancel`, {}),
  ),
  createAnnouncement: defineOperation(['enrolled'], ({ admin, classId }) =>
    admin.post('/announcements', { classId, text: 'Bring a dictionary.' }),
  ),
  saveAttendance: defineOperation(['enrolled'], ({ admin, lessonId, studentId }) =>
    admin.put(`/lessons/${lessonId}/attendance`, {
      marks: [{ studentId, mark: 'absent', updatedAt: '2027-03-10T12:00:00Z' }],
    }),
  ),
  undoAttendance: defineOperation(['enrolled'], ({ admin, lessonId }) =>
    admin.delete(`/lessons/${lessonId}/attendance`),
  ),
  createPause: defineOperation(['enrolled'], ({ admin, enrolmentId }) =>
    admin.post(`/enrolments/${enrolmentId}/pauses`, {
      startDate: '2027-03-10',
      endDate: '2027-03-31',
      billing: 'waive',
    }),
  ),
  saveGrades: defineOperation(
    ['enrolled'],
    ({ admin, studentId }, { id }) =>
      admin.put(`/assessments/${id}/grades`, { grades: [{ studentId, score: 2 }] }),
    async ({ admin, classId, studentId }) => {
      const assessment = await createTestAssessment(admin, classId, { date: '2027-03-10' });
      await saveTestScores(admin, assessment.id, { [studentId]: 1 });
      return assessment;
    },
  ),

  changeCurrency: defineOperation(['new'], ({ admin, unitId }) =>
    admin.patch(`/units/${unitId}`, { currency: 'JPY' }),
  ),
  createInvoice: defineOperation(['new', 'archived'], ({ admin, studentId }) =>
    admin.post('/invoices', {
      studentId,
      kind: 'tuition',
      items: [{ description: 'English B1', quantity: 1, unitPrice: '100.50' }],
      installmentCount: 1,
    }),
  ),
  createExpense: defineOperation(['new'], ({ admin }) =>
    admin.post('/expenses', { category: 'Rent', amount: '100.50' }),
  ),
  recordPayment: defineOperation(['enrolled'], ({ admin, installmentId }) =>
    admin.post(`/installments/${installmentId}/payments`, { amount: '60.00', method: 'cash' }),
  ),
  settleInstallment: defineOperation(['enrolled'], ({ admin, installmentId }) =>
    admin.post(`/installments/${installmentId}/payments`, { amount: '90.00', method: 'cash' }),
  ),
  confirmPaymentNotice: defineOperation(
    ['enrolled'],
    ({ admin }, notice) => admin.post(`/payment-notices/${notice.id}/confirm`),
    preparePaymentNotice,
  ),
  commitBankStatement: defineOperation(
    ['enrolled'],
    ({ admin }, statement) => admin.post(`/bank-statements/${statement.id}/commit`),
    prepareBankStatement,
  ),
  matchBankLine: defineOperation(
    ['enrolled'],
    ({ admin, student }, { lines }) =>
      admin.post(`/bank-lines/${lines[0].id}/match`, { parts: [{ payerId: student.payerId }] }),
    prepareBankStatement,
  ),
  reversePayment: defineOperation(['enrolled'], ({ admin, paymentId }) =>
    admin.post(`/payments/${paymentId}/reverse`, { reason: 'Wrong student' }),
  ),
  recordReceipt: defineOperation(['new', 'enrolled'], ({ admin, student }) =>
    admin.post('/receipts', { payerId: student.payerId, amount: '120.50', method: 'pix' }),
  ),
  closeTill: defineOperation(['enrolled'], ({ admin }) =>
    admin.post('/till-closings', { countedAmount: '10.00' }),
  ),
  lockPeriod: defineOperation(['enrolled'], ({ admin }) =>
    admin.patch('/settings', { lockedThrough: '2027-03-10' }),
  ),
  voidReceipt: defineOperation(['enrolled'], ({ admin, receiptId }) =>
    admin.post(`/receipts/${receiptId}/void`, { reason: 'Entered twice' }),
  ),
  refundReceipt: defineOperation(['enrolled'], ({ admin, receiptId }) =>
    admin.post(`/receipts/${receiptId}/refunds`, { amount: '6.00', reason: 'Lesson not given' }),
  ),
  adjustInstallment: defineOperation(['enrolled'], ({ admin, installmentId }) =>
    admin.post(`/installments/${installmentId}/adjustments`, { amount: '93.00', reason: 'Scholarship' }),
  ),
  changePayer: defineOperation(['enrolled'], ({ admin, studentId }) =>
    admin.put(`/students/${studentId}/payer`, { payerId: studentId, moveOpenInvoices: true }),
  ),
  renegotiateInvoice: defineOperation(['enrolled'], ({ admin, invoiceId }) =>
    admin.post(`/invoices/${invoiceId}/renegotiate`, { installmentCount: 2, firstDueDate: '2027-05-10' }),
  ),

  approvePay: defineOperation(
    ['enrolled'],
    ({ admin, teacherId }) => admin.post('/pay-statements', { teacherId, month: '2027-03' }),
    ({ admin, teacherId }) => addTestExtra(admin, teacherId, { month: '2027-03' }),
  ),

  issueRoyaltyStatement: defineOperation(
    ['enrolled'],
    ({ unitId }, franchisor) => franchisor.post('/royalty-statements', { unitId, month: '2027-02' }),
    prepareRoyaltyTerms,
  ),
  changeRoyaltyTerms: defineOperation(
    ['enrolled'],
    ({ unitId }, franchisor) =>
      franchisor.put(`/units/${unitId}/royalty-terms`, {
        ...TEST_TERMS,
        startMonth: '2027-02',
        minimumAmount: '900',
      }),
    prepareRoyaltyTerms,
  ),

  editTitle: defineOperation(['enrolled'], ({ admin, materialIds }) =>
    admin.patch(`/material-titles/${materialIds[0]}`, { price: '160.00' }),
  ),
  issueCopies: defineOperation(['enrolled'], ({ admin, studentId, materialIds }) =>
    admin.post(`/students/${studentId}/materials`, { materialIds }),
  ),
  setHomework: defineOperation(['enrolled'], ({ admin, lessonId }) =>
    admin.put(`/lessons/${lessonId}/attendance`, { homework: { text: 'Page 42' } }),
  ),
  reviewHomework: defineOperation(
    ['enrolled'],
    ({ admin, studentId }, { id }) =>
      admin.put(`/homework/${id}/students/${studentId}/review`, { isDone: true, comment: 'Good' }),
    prepareHomework,
  ),
  deleteHomework: defineOperation(
    ['enrolled'],
    ({ admin }, { id }) => admin.delete(`/homework/${id}`),
    prepareHomework,
  ),
  assignRoom: defineOperation(['enrolled'], ({ admin, classId }) =>
    admin.patch(`/classes/${classId}`, { room: 'Blue' }),
  ),
  archiveRoom: defineOperation(
    ['enrolled'],
    ({ admin }, { id }) => admin.patch(`/rooms/${id}`, { isArchived: true }),
    prepareRoom,
  ),
  mergeRoom: defineOperation(
    ['enrolled'],
    ({ admin }, [kept, duplicate]) => admin.post(`/rooms/${kept.id}/merge`, { duplicateId: duplicate.id }),
    async (fixture) => [await prepareRoom(fixture, 'Green'), await prepareRoom(fixture)],
  ),
  bookTrial: defineOperation(
    ['enrolled'],
    ({ admin, lessonId }, lead) => admin.post(`/lessons/${lessonId}/guests`, { leadId: lead.id }),
    ({ admin }) => createTestLead(admin),
  ),
  bookMakeUp: defineOperation(
    ['enrolled'],
    ({ admin, studentId, lessonId }, hostLesson) =>
      admin.post(`/lessons/${hostLesson.id}/guests`, { studentId, missedLessonId: lessonId }),
    ({ admin }) => getUpcomingTestLesson(admin),
  ),
  saveSkills: defineOperation(['enrolled'], ({ admin, classId, studentId }) =>
    admin.put(`/classes/${classId}/skills`, { records: [{ studentId, reading: 'B1' }] }),
  ),
  writeOffCopy: defineOperation(['enrolled'], ({ admin, materialIds }) =>
    postMaterialTransaction(admin, materialIds[0], 'adjust'),
  ),
};

export type OperationName = keyof typeof operations;
