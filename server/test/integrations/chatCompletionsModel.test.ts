import { expect, test } from 'vitest';
import { createChatCompletionsModel } from '../../src/integrations/chatCompletionsModel.js';
import { dropConnection, respondWith, stallBody, startLoopbackServer } from '../support/loopbackServer.js';

const profile = { name: 'Pinheiros', classesWithSeats: [] };
const faq = [{ question: 'Is there parking?', answer: 'Behind the bakery.' }];

function respondWithChoice(answer: unknown, overrides = {}) {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return respondWith(200, {
    choices: [{ finish_reason: 'stop', message: { content, refusal: null }, ...overrides }],
  });
}

async function createModel(respond, options = {}) {
  const { url, requests } = await startLoopbackServer(respond);
  const model = createChatCompletionsModel({ apiUrl: `${url}/v1`, model: 'school-model', ...options });
  return { requestAnswer: () => model.answer(profile, faq, 'Onde estaciono?'), requests };
}

const validAnswer = { reply: 'Atrás da padaria.', handover: false };

test('returns the reply and the handover flag', async () => {
  const { requestAnswer } = await createModel(respondWithChoice(validAnswer));
  expect(await requestAnswer()).toEqual(validAnswer);
});

test('posts the profile and FAQ as the system message, apart from the user message', async () => {
  const { requestAnswer, requests } = await createModel(respondWithChoice(validAnswer));
  await requestAnswer();
  expect(requests[0].url).toBe('/v1/chat/completions');
  expect(requests[0].body).toEqual({
    model: 'school-model',
    response_format: expect.objectContaining({ type: 'json_schema' }),
    messages: [
      { role: 'system', content: expect.stringMatching(/Pinheiros.*Behind the bakery/s) },
      { role: 'user', content: 'Onde estaciono?' },
    ],
  });
});

test.each([
  ['key', 'Bearer key'],
  [undefined, undefined],
])('apiKey %s gives the Authorization header %s', async (apiKey, expectedHeader) => {
  const { requestAnswer, requests } = await createModel(respondWithChoice(validAnswer), { apiKey });
  await requestAnswer();
  expect(requests[0].headers.authorization).toBe(expectedHeader);
});

test.each([
  ['status 401', respondWith(401, { error: {} })],
  ['status 429', respondWith(429, { error: {} })],
  ['status 500', respondWith(500, '<html>')],
  ['a dropped connection', dropConnection],
  ['a body that is not JSON', respondWith(200, '<html>')],
  ['empty choices', respondWith(200, { choices: [] })],
  ['a refusal', respondWithChoice('', { message: { content: JSON.stringify(validAnswer), refusal: 'No' } })],
  ['finish_reason length', respondWithChoice(validAnswer, { finish_reason: 'length' })],
  ['content that is not JSON', respondWithChoice('Sure!')],
  ['a blank reply', respondWithChoice({ reply: ' ', handover: false })],
  ['a reply above 4096 characters', respondWithChoice({ reply: 'a'.repeat(4097), handover: false })],
])('rejects after one request on %s', async (_label, respond) => {
  const { requestAnswer, requests } = await createModel(respond);
  await expect(requestAnswer()).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('rejects at timeoutMs when the body stalls', async () => {
  const { requestAnswer } = await createModel(stallBody, { timeoutMs: 500 });
  await expect(requestAnswer()).rejects.toThrow(/timeout/);
});
