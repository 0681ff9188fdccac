import { expect, test } from 'vitest';
import { createChatCompletionsModel } from '../../src/integrations/chatCompletionsModel.js';
import {
  dropConnection,
  neverRespond,
  respondInSequence,
  respondWith,
  stallBody,
  startLoopbackServer,
} from '../support/loopbackServer.js';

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
  return { requestAnswer: (history?) => model.answer(profile, faq, 'Onde estaciono?', history), requests };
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

test('rejects at timeoutMs when the server never responds', async () => {
  const { requestAnswer } = await createModel(neverRespond, { timeoutMs: 200 });
  await expect(requestAnswer()).rejects.toThrow(/timeout/);
});

test.each(['eos', 'end_turn', null])('accepts finish_reason %s', async (finishReason) => {
  const { requestAnswer } = await createModel(
    respondWithChoice(validAnswer, { finish_reason: finishReason }),
  );
  expect(await requestAnswer()).toEqual(validAnswer);
});

test.each([
  ['a code fence', '```json\n', '\n```'],
  ['a reasoning block', '<think>The format is {reply}.</think>\n', ''],
  ['an introduction', 'Here is my answer: ', ''],
])('reads the JSON object from content with %s', async (_label, prefix, suffix) => {
  const { requestAnswer } = await createModel(
    respondWithChoice(prefix + JSON.stringify(validAnswer) + suffix),
  );
  expect(await requestAnswer()).toEqual(validAnswer);
});

const refuseFormat = respondWith(400, { error: { message: 'This type is unavailable' } });
const listFormatTypes = (requests) => requests.map(({ body }) => body.response_format?.type);

test('falls back to json_object, then to no response_format', async () => {
  const { requestAnswer, requests } = await createModel(
    respondInSequence(refuseFormat, refuseFormat, respondWithChoice(validAnswer)),
  );
  expect(await requestAnswer()).toEqual(validAnswer);
  expect(listFormatTypes(requests)).toEqual(['json_schema', 'json_object', undefined]);
});

test('falls back after a 500 that names response_format', async () => {
  const { requestAnswer } = await createModel(
    respondInSequence(respondWith(500, 'invalid response_format'), respondWithChoice(validAnswer)),
  );
  expect(await requestAnswer()).toEqual(validAnswer);
});

test('a later call starts from the accepted response_format', async () => {
  const { requestAnswer, requests } = await createModel(
    respondInSequence(refuseFormat, respondWithChoice(validAnswer)),
  );
  await requestAnswer();
  await requestAnswer();
  expect(listFormatTypes(requests)).toEqual(['json_schema', 'json_object', 'json_object']);
});

test('rejects when every response_format is refused', async () => {
  const { requestAnswer, requests } = await createModel(refuseFormat);
  await expect(requestAnswer()).rejects.toThrow('status 400');
  expect(requests).toHaveLength(3);
});

test('the error quotes the response body without apiKey', async () => {
  const { requestAnswer } = await createModel(respondWith(401, 'Key sk-1 is revoked'), { apiKey: 'sk-1' });
  await expect(requestAnswer()).rejects.toThrow('status 401: Key [apiKey] is revoked');
});

test('posts the history as alternating roles that start with the user', async () => {
  const { requestAnswer, requests } = await createModel(respondWithChoice(validAnswer));
  await requestAnswer([
    { author: 'school', text: 'Bem-vindo!' },
    { author: 'lead', text: 'Oi' },
    { author: 'school', text: 'Olá!' },
    { author: 'lead', text: 'Vou de carro.' },
  ]);
  expect(requests[0].body.messages.slice(1)).toEqual([
    { role: 'user', content: 'Oi' },
    { role: 'assistant', content: '{"reply":"Olá!","handover":false}' },
    { role: 'user', content: 'Vou de carro.\nOnde estaciono?' },
  ]);
});
