import { expect, test } from 'vitest';
import { encodePixCode, normalizePixKey } from '../../src/modules/checkout/pix.js';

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
  ['529.982.247-25', '52998224725'],
  ['11.222.333/0001-81', '11222333000181'],
  ['(11) 98888-7777', '+5511988887777'],
  [' School@Example.com', 'school@example.com'],
  ['529.982.247-26', null],
])('normalizePixKey reads %j as %j', (typedKey, expectedKey) => {
  expect(normalizePixKey(typedKey)).toBe(expectedKey);
});
