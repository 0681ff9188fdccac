import { createTestInvoice } from '../../factories/finance.js';
import type { AccessCases } from '../accessFixture.js';

async function createInstallmentRequest({ admin, studentPerson }) {
  const invoice = await createTestInvoice(admin, studentPerson.id);
  return { params: { id: invoice.installments[0].id } };
}

export const accessCases: AccessCases = {
  getPortal: ({ studentPerson }) => ({ privateIds: [studentPerson.id] }),
  getStudentHome: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  getPaymentDetails: async ({ admin, unit }) => {
    await admin.put('/settings/payment-details', { transferInstructions: unit.id });
    return { privateIds: [unit.id] };
  },
  savePaymentDetails: () => ({ body: {}, sharedWith: 'network' }),
  patchPaymentDetails: () => ({ body: {}, sharedWith: 'network' }),
  getCheckout: createInstallmentRequest,
  payInstallment: createInstallmentRequest,
  reportPayment: createInstallmentRequest,
  declinePaymentNotice: async (owners) => {
    const { params } = await createInstallmentRequest(owners);
    await owners.student.post(`/installments/${params.id}/payment-notices`);
    const { body } = await owners.admin.get('/dashboard');
    return { params: { id: body.pendingRequests[0].id } };
  },
};
