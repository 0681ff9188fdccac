import { describe, expect, test } from 'vitest';
import { encodePixCode } from '../../src/modules/checkout/details/pixCode.js';
import { parsePixKey } from '../../src/modules/checkout/details/pixKey.js';
import { createTestPayer, requestCheckout } from '../factories/checkout.js';
import { TEST_PASSWORD } from '../factories/security.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const DETAILS_PATH = '/settings/payment-details';
/** A mobile number whose last two digits are also a CPF's check digits. */
const AMBIGUOUS_KEY = '11 98765-0034';

const getPixCode = async ({ student, installmentId }) =>
  (await readBody(requestCheckout(student, [installmentId]))).pixCode;

test("encodePixCode reproduces the central bank's published example", () => {
  const charge = {
    key: '123e4567-e12b-12d1-a456-426655440000',
    recipientName: 'Fulano de Tal',
    city: 'BRASILIA',
  };
  expect(encodePixCode(charge)).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
  );
});

test.each([
  ['529.982.247-25', '52998224725', 'cpf'],
  ['11.222.333/0001-81', '11222333000181', 'cnpj'],
  ['(11) 98888-7777', '+5511988887777', 'phone'],
  [' School@Example.com', 'school@example.com', 'email'],
  ['123E4567-e12b-12d1-a456-426655440000', '123e4567-e12b-12d1-a456-426655440000', 'random'],
])('parsePixKey reads %j as %j, a key of type %s', (typedKey, pixKey, pixKeyType) => {
  expect(parsePixKey(typedKey)).toEqual({ pixKey, pixKeyType });
});

test('the Pix code holds the exact amount due', async () => {
  const payer = await createTestPayer(server, { amount: '333.33' });
  await payer.admin.put(DETAILS_PATH, {
    currentPassword: TEST_PASSWORD,
    pixKey: 'school@example.com',
    pixCity: 'São Paulo',
  });
  expect(await getPixCode(payer)).toContain('5406333.335802BR5909Pinheiros6009Sao Paulo');
});

test.each([
  ['phone', '+5511987650034'],
  ['cpf', '11987650034'],
])('an ambiguous key with pixKeyType %s is stored as %s', async (pixKeyType, expectedKey) => {
  const { admin } = await createTestPayer(server);
  const { body } = await admin.put(DETAILS_PATH, {
    currentPassword: TEST_PASSWORD,
    pixKey: AMBIGUOUS_KEY,
    pixKeyType,
    pixCity: 'Santos',
  });
  expect(body).toMatchObject({ pixKey: expectedKey, pixKeyType });
});

test.each([
  [{ pixKey: '12345' }, { field: 'pixKey', reason: 'invalid_pix_key' }],
  [
    { pixKey: 'school@example.com', pixKeyType: 'cpf' },
    { field: 'pixKey', reason: 'invalid_pix_key' },
  ],
  [{ pixKey: AMBIGUOUS_KEY }, { field: 'pixKeyType', reason: 'required' }],
])('%j returns 400 with %j', async (input, expectedError) => {
  const { admin } = await createTestPayer(server);
  const { body } = await admin.put(DETAILS_PATH, {
    currentPassword: TEST_PASSWORD,
    ...input,
    pixCity: 'Santos',
  });
  expect(body.details.fields).toEqual([expectedError]);
});

describe('a stored key without a type', () => {
  async function createUnconfirmedKey() {
    const payer = await createTestPayer(server);
    const details = { unitId: payer.unit.id, pixKey: '11987650034', pixCity: 'Santos' };
    await server.database.insertInto('paymentDetails').values(details).execute();
    return payer;
  }

  test('gives no Pix code', async () => {
    expect(await getPixCode(await createUnconfirmedKey())).toBeNull();
  });

  test('becomes a phone key when an admin confirms that type', async () => {
    const payer = await createUnconfirmedKey();
    await readBody(payer.admin.patch(DETAILS_PATH, { currentPassword: TEST_PASSWORD, pixKeyType: 'phone' }));
    expect(await getPixCode(payer)).toContain('0114+5511987650034');
  });
});
