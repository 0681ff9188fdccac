import { expect, test } from 'vitest';
import { createCloudApiSender } from '../../src/integrations/cloudApi/cloudApiSender.js';
import {
  dropConnection,
  neverRespond,
  respondInSequence,
  respondWith,
  stallBody,
  startLoopbackServer,
} from '../support/loopbackServer.js';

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
  return { result: await sender.send({ ...textMessage, ...overrides }), request: requests[0], requests };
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
  [400, 132008, 'template_fault'],
  ...[0, 3, 10, 190, 200, 299, 130497, 131005, 131037, 131045, 131048, 131064].map((errorCode) => [
    400,
    errorCode,
    'account_fault',
  ]),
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
  ['no response', neverRespond],
])('%s fails as service_unavailable', async (_label, respond) => {
  const { result } = await sendMessage(respond, {}, 500);
  expect(result).toEqual({ accepted: false, reason: 'service_unavailable', errorCode: null });
});

test('replaces the whitespace that a template parameter must not hold', async () => {
  const content = {
    type: 'template',
    name: 'staff_reply',
    languageCode: 'en',
    parameters: ['a\n\tb     c', ''],
  };
  const { parameters } = (await sendMessage(accept, { content })).request.body.template.components[0];
  expect(parameters.map(({ text }) => text)).toEqual(['a b c', '-']);
});

test('posts buttons with titles of at most 20 characters', async () => {
  const content = { type: 'buttons', body: 'Choose', buttons: [{ id: 'first', title: 'a'.repeat(21) }] };
  expect((await sendMessage(accept, { content })).request.body.interactive).toEqual({
    type: 'button',
    body: { text: 'Choose' },
    action: { buttons: [{ type: 'reply', reply: { id: 'first', title: `${'a'.repeat(19)}…` } }] },
  });
});

test('posts a list with its rows in one section', async () => {
  const rows = [{ id: 'first', title: 'Monday', description: 'Ana' }];
  const content = { type: 'list', body: 'Choose', buttonLabel: 'Lessons', rows };
  expect((await sendMessage(accept, { content })).request.body.interactive).toEqual({
    type: 'list',
    body: { text: 'Choose' },
    action: { button: 'Lessons', sections: [{ rows }] },
  });
});

function createFileContent(contentType: string) {
  return {
    type: 'file',
    caption: 'Here',
    file: { content: Buffer.from('file bytes'), contentType, fileName: 'a.bin' },
  };
}

const acceptUploadThenMessage = () => respondInSequence(respondWith(200, { id: 'media-1' }), accept);

test('uploads a file to the phone number id as multipart data', async () => {
  const { request } = await sendMessage(acceptUploadThenMessage(), {
    content: createFileContent('image/png'),
  });
  expect(request).toMatchObject({
    url: '/v26.0/1001/media',
    body: expect.stringMatching(/filename="a.bin"\r\nContent-Type: image\/png\r\n\r\nfile bytes/),
  });
});

test.each([
  ['image/jpeg', { type: 'image', image: { id: 'media-1', caption: 'Here' } }],
  ['application/pdf', { type: 'document', document: { id: 'media-1', caption: 'Here', filename: 'a.bin' } }],
])('posts an uploaded %s by its media id', async (contentType, expectedFields) => {
  const { requests } = await sendMessage(acceptUploadThenMessage(), {
    content: createFileContent(contentType),
  });
  expect(requests[1].body).toMatchObject(expectedFields);
});

test('posts no message after a refused upload', async () => {
  const refuse = respondWith(401, { error: { code: 190 } });
  const { result, requests } = await sendMessage(refuse, { content: createFileContent('image/png') });
  expect([result.reason, requests.length]).toEqual(['account_fault', 1]);
});
