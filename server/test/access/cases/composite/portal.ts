import { proofFile, reportTestPayment } from '../../../factories/checkout.js';
import { createTestEnrolment } from '../../../factories/classes.js';
import { uploadTestFile } from '../../../factories/documents.js';
import { createTestInvoice } from '../../../factories/finance.js';
import { TEST_PASSWORD } from '../../../factories/security.js';
import type { AccessCases } from '../../accessFixture.js';

async function createInstallmentRequest({ admin, studentPerson }) {
  const invoice = await createTestInvoice(admin, studentPerson.id);
  return { params: { id: invoice.installments[0].id } };
}

async function createNoticeRequest(owners) {
  const { params } = await createInstallmentRequest(owners);
  return { params: { id: (await reportTestPayment(owners.student, [params.id])).id } };
}

async function createNoticeListRequest(owners) {
  return { privateIds: [(await createNoticeRequest(owners)).params.id] };
}

async function createEnrolledRequest({ admin, studentPerson }) {
  const { classId } = await createTestEnrolment(admin, { studentId: studentPerson.id });
  return { privateIds: [classId, studentPerson.id] };
}

export const accessCases: AccessCases = {
  getPortal: ({ studentPerson }) => ({ privateIds: [studentPerson.id] }),
  getFamilyHome: createEnrolledRequest,
  listFamilyLessons: createEnrolledRequest,
  getStudentHome: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  getPaymentDetails: async ({ admin, unit }) => {
    await admin.put('/settings/payment-details', {
      currentPassword: TEST_PASSWORD,
      transferInstructions: unit.id,
    });
    return { privateIds: [unit.id] };
  },
  savePaymentDetails: () => ({ body: { currentPassword: TEST_PASSWORD }, sharedWith: 'network' }),
  patchPaymentDetails: () => ({ body: { currentPassword: TEST_PASSWORD }, sharedWith: 'network' }),
  getCheckout: createInstallmentRequest,
  payInstallment: createInstallmentRequest,
  reportPayment: createInstallmentRequest,
  getPortalBalance: createNoticeListRequest,
  getPendingPayments: createNoticeListRequest,
  listPaymentNotices: createNoticeListRequest,
  getPaymentNotice: createNoticeRequest,
  attachPaymentProof: async (owners) => ({ ...(await createNoticeRequest(owners)), file: proofFile }),
  getPaymentProof: async (owners) => {
    const request = await createNoticeRequest(owners);
    await uploadTestFile(owners.student, `/payment-notices/${request.params.id}/proof`, proofFile);
    return request;
  },
  confirmPaymentNotice: async (owners) => ({ ...(await createNoticeRequest(owners)), body: {} }),
  closePaymentNotice: createNoticeRequest,
  declinePaymentNotice: createNoticeRequest,
};
