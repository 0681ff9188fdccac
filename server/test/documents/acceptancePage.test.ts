import { expect, test } from 'vitest';
import { createTestContract } from '../factories/documents.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const browser = createTestClient(server);

async function createLinkedContract() {
  const scenario = await createTestContract(server);
  const { search } = new URL((await readBody(scenario.admin.post(`${scenario.path}/acceptance-links`))).url);
  return {
    ...scenario,
    openPage: (subpath = '') => browser.get(`/contract${subpath}${search}`),
    submitForm: (fields = {}) =>
      browser
        .post(`/contract${search}`)
        .type('form')
        .send({ fullName: 'Paula Carvalho', agreement: 'on', ...fields }),
  };
}

test("the page shows the terms in the browser's language", async () => {
  const { openPage } = await createLinkedContract();
  expect((await openPage().set('Accept-Language', 'pt-BR')).text).toMatch(
    /Valor<\/dt>\s*<dd>5 × R\$\s270,00/,
  );
});

test("the page's frame holds the contract", async () => {
  const { openPage } = await createLinkedContract();
  expect((await openPage('/view')).text).toContain('Paula Carvalho: R$1,350.00');
});

test('the form accepts the contract', async () => {
  const { submitForm, getContract } = await createLinkedContract();
  expect((await submitForm()).text).toContain('Contract accepted');
  expect((await getContract()).contract.acceptance).toMatchObject({
    method: 'link',
    fullName: 'Paula Carvalho',
  });
});

test('a second submission keeps the first acceptance', async () => {
  const { submitForm, getContract } = await createLinkedContract();
  await submitForm();
  await submitForm({ fullName: 'Rui Carvalho' });
  expect((await getContract()).contract.acceptance.fullName).toBe('Paula Carvalho');
});

test.each([{ fullName: ' ' }, { agreement: '' }])(
  'the form with %j is shown again and accepts nothing',
  async (fields) => {
    const { submitForm, getContract } = await createLinkedContract();
    expect((await submitForm(fields)).text).toContain('Type your full name and tick the box.');
    expect((await getContract()).status).toBe('awaiting');
  },
);

test('the typed name stays text', async () => {
  const { submitForm } = await createLinkedContract();
  expect((await submitForm({ fullName: '<b>Paula' })).text).toContain('&lt;b&gt;Paula');
});

test('the link gives the record after acceptance', async () => {
  const { submitForm, openPage } = await createLinkedContract();
  await submitForm();
  expect((await openPage('/record')).type).toBe('application/pdf');
});

test.each([
  ['2027-03-17T14:59:59Z', 200],
  ['2027-03-17T15:00:00Z', 410],
])('a link of 2027-03-10T15:00Z submitted at %s returns %i', async (time, expectedStatus) => {
  const { submitForm } = await createLinkedContract();
  server.adapters.clock.setTime(time);
  expect((await submitForm()).status).toBe(expectedStatus);
});

test.each([
  ['it is revoked', ({ admin, path }) => readBody(admin.delete(`${path}/acceptance-links`))],
  ['the contract is void', ({ admin, path }) => readBody(admin.post(`${path}/void`, { reason: 'Mistake' }))],
  ['the contract is superseded', ({ generateContract }) => generateContract()],
])('a link opens nothing once %s', async (_description, changeContract) => {
  const scenario = await createLinkedContract();
  await changeContract(scenario);
  expect((await scenario.openPage()).status).toBe(410);
  expect((await scenario.openPage('/file')).status).toBe(403);
});
