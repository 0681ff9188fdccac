import type { AccessCases } from '../access/accessFixture.js';
import { uploadTestLogo } from '../factories/branding.js';
import { createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createTestDocument } from '../factories/documents.js';
import { inviteTestUser } from '../factories/users.js';
import { whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';

const password = 'correct horse battery';

async function requestLinkedDocument({ admin, studentPerson }) {
  const { id } = await createTestDocument(admin, studentPerson.id);
  const { url } = await readBody(admin.get(`/documents/${id}/link`));
  return { params: { id }, query: { token: new URL(url).searchParams.get('token') } };
}

async function requestLinkedContract({ admin, studentPerson }, { isAccepted = false } = {}) {
  const { id } = await createTestDocument(admin, studentPerson.id);
  const { url } = await readBody(admin.post(`/documents/${id}/acceptance-links`));
  if (isAccepted) await readBody(admin.post(`/documents/${id}/accept`, { fullName: 'Paula Carvalho' }));
  return { query: { token: new URL(url).searchParams.get('token') } };
}

/** A request for each route that has no access case, because it needs no token. */
export const publicCases: AccessCases = {
  getHealth: () => ({}),
  getServerInfo: () => ({}),
  getJoinPage: () => ({}),
  getPrivacyPage: () => ({}),
  async getCertificatePage({ server, admin }) {
    const enrolment = await createTestEnrolment(admin);
    await markTestLesson(admin, enrolment, '2027-03-10');
    await readBody(admin.post(`/classes/${enrolment.classId}/close`, {}));
    await server.runJobs();
    return { params: { id: (await readBody(admin.get('/documents'))).items[0].id } };
  },
  showEnrolmentForm: async ({ admin, unit }) => {
    await readBody(admin.patch('/enrolment-page', { isEnabled: true }));
    return { params: { unitId: unit.id } };
  },
  submitEnrolmentForm: async ({ admin, unit }) => {
    await readBody(admin.patch('/enrolment-page', { isEnabled: true }));
    const body = { name: 'Rita Alves', phone: '11 95555-4444', consent: 'yes', learnerName: ['Inês Alves'] };
    return { params: { unitId: unit.id }, body };
  },
  getLogo: async ({ admin }) => ({
    query: { key: new URL((await uploadTestLogo(admin)).logoUrl).searchParams.get('key') },
  }),
  logIn: ({ admin }) => ({ body: { email: admin.user.email, password } }),
  refreshSession: ({ admin }) => ({ body: { refreshToken: admin.refreshToken } }),
  logOut: ({ admin }) => ({ body: { refreshToken: admin.refreshToken } }),
  requestPasswordReset: ({ admin }) => ({ body: { email: admin.user.email } }),
  previewInvitation: async ({ admin }) => ({ body: { token: (await inviteTestUser(admin)).token } }),
  getEmailConfirmationPage: () => ({ query: { token: 'unknown' } }),
  confirmEmailChange: () => ({ body: { token: 'unknown' } }),
  getPasswordPage: async ({ admin }) => ({ query: { token: (await inviteTestUser(admin)).token } }),
  setPassword: async ({ admin }) => ({ body: { token: (await inviteTestUser(admin)).token, password } }),
  getCalendarFeed: async ({ student }) => {
    const { url } = await readBody(student.post('/calendar-feeds'));
    return { query: { token: new URL(url).searchParams.get('token') } };
  },
  getContractPage: requestLinkedContract,
  submitContractPage: async (owners) => ({
    ...(await requestLinkedContract(owners)),
    body: { fullName: 'Paula Carvalho', agreement: 'on' },
  }),
  viewLinkedContract: requestLinkedContract,
  downloadLinkedContract: requestLinkedContract,
  downloadLinkedAcceptanceRecord: (owners) => requestLinkedContract(owners, { isAccepted: true }),
  downloadDocument: requestLinkedDocument,
  viewDocument: requestLinkedDocument,
  confirmWhatsAppSubscription: () => ({
    query: {
      'hub.mode': 'subscribe',
      'hub.verify_token': whatsAppEnvironment.WHATSAPP_VERIFY_TOKEN,
      'hub.challenge': '42',
    },
  }),
  // Signed bodies with bad values are in messaging/webhook.test.ts.
  receiveWhatsAppWebhook: () => ({ body: {} }),
};
