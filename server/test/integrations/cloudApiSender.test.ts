import { expect, test } from 'vitest';
import { createCloudApiSender } from '../../src/integrations/cloudApi/cloudApiSender.js';
import { dropConnection, respondWith, stallBody, startLoopbackServer } from '../support/loopbackServer.js';

const accept = respondWith(200, { messages: [{ id: 'wamid.1' }] });
const textMessage = {
  id: 'message-id',
  phoneNumberId: '1001',
  recipient: { phone: '+5511988887777' },
  content: { type: 'text', body: 'Olá' },
};

async function sendMessage(respond, overrides = {}, timeoutMs?: number) {
  const { url, requests } = await startLoopbackServer(respond);
  const sender = createCloudApiSender({ apiUrl: `${url}/v26.0/`, accessToken: 'token', timeoutMs });
  return { result: await sender.send({ ...textMessage, ...overrides }), request: requests[0] };
}

test('returns the provider message id of an accepted message', async () => {
  expect((await sendMessage(accept)).result).toEqual({ accepted: true, providerMessageId: 'wamid.1' });
});

test('posts text to the phone number id with the bearer token', async () => {
  expect((await sendMessage(accept)).request).toEqual({
    url: '/v26.0/1001/messages',
    headers: expect.objectContaining({ authorization: 'Bearer token' }),
    body: {
      messaging_product: 'whatsapp',
      to: '+5511988887777',
      type: 'text',
      text: { body: 'Olá' },
      biz_opaque_callback_data: 'message-id',
    },
  });
});

test('posts a template with its parameters in a body component', async () => {
  const content = { type: 'template', name: 'installment_due', languageCode: 'pt_BR', parameters: ['Ana'] };
  expect((await sendMessage(accept, { content })).request.body.template).toEqual({
    name: 'installment_due',
    language: { code: 'pt_BR' },
    components: [{ type: 'body', parameters: [{ type: 'text', text: 'Ana' }] }],
  });
});

test('addresses a user id in recipient instead of to', async () => {
  const { body } = (await sendMessage(accept, { recipient: { userId: 'BR.1' } })).request;
  expect([body.recipient, body.to]).toEqual(['BR.1', undefined]);
});

test.each([
  [400, 130429, 'service_unavailable'],
  [400, 131047, 'window_closed'],
  [400, 131026, 'undeliverable'],
  [400, 131050, 'opted_out'],
  [500, 100, 'rejected'],
  [404, 132001, 'template_fault'],
  [401, 190, 'account_fault'],
  [429, 999, 'service_unavailable'],
  [503, 999, 'service_unavailable'],
  [400, 999, 'rejected'],
])('status %i with error code %i fails as %s', async (status, errorCode, reason) => {
  const { result } = await sendMessage(respondWith(status, { error: { code: errorCode } }));
  expect(result).toEqual({ accepted: false, reason, errorCode });
});

test.each([
  ['an HTML error page', respondWith(502, '<html>Bad gateway</html>')],
  ['a 200 without a message id', respondWith(200, { messages: [] })],
  ['a dropped connection', dropConnection],
  ['a stalled body', stallBody],
])('%s fails as service_unavailable', async (_label, respond) => {
  const { result } = await sendMessage(respond, {}, 500);
  expect(result).toEqual({ accepted: false, reason: 'service_unavailable', errorCode: null });
});
