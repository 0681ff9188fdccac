import { collectUnitCharges } from '../../../src/modules/finance/billing/pendingChargeService.js';
import { readBody } from '../../support/testClient.js';
import { createTermsFixture } from './termsFixture.js';

/** The class has 10 lessons in March, 8 in April, and ends in June. The student joins on 10 March. */
export async function createMonthlyFixture(server, { settings = {}, enrolment = {} } = {}) {
  const fixture = await createTermsFixture(
    server,
    { billingMode: 'monthly', tuitionAmount: '300' },
    settings,
  );
  const { admin, enrol, listInvoices } = fixture;
  return {
    ...fixture,
    enrolmentId: (await enrol(enrolment)).id,
    runJobOn: async (date: string) =>
      collectUnitCharges({ ...(await admin.createContext()), now: new Date(`${date}T15:00:00Z`) }),
    listMonthTotals: async () =>
      (await listInvoices()).map(({ billedMonth, total }) => `${billedMonth.slice(0, 7)} ${total}`),
    listOpenTasks: async () => (await readBody(admin.get('/tasks').query({ done: 'false' }))).items,
  };
}
