import { describe, expect, test } from 'vitest';
import { createCloudApiSender } from '../../src/integrations/cloudApi/cloudApiSender.js';
import {
  dropConnection,
  respondInSequence,
  respondWith,
  stallBody,
  startLoopbackServer,
  type Responder,
} from '../support/loopbackServer.js';

async function createSender(...responders: Responder[]) {
  const { url, requests } = await startLoopbackServer(respondInSequence(...responders));
  return { sender: createCloudApiSender({ apiUrl: url, accessToken: 'token', timeoutMs: 1000 }), requests };
}

function respondWithMediaInfo(overrides = {}): Responder {
  return (response, baseUrl) =>
    response.end(
      JSON.stringify({ url: `${baseUrl}/file`, mime_type: 'image/png', file_size: 5, ...overrides }),
    );
}

describe('downloadMedia', () => {
  test('returns the content and its declared type', async () => {
    const { sender } = await createSender(respondWithMediaInfo(), respondWith(200, 'bytes'));
    expect(await sender.downloadMedia('77', 5)).toEqual({
      downloaded: true,
      content: Buffer.from('bytes'),
      contentType: 'image/png',
    });
  });

  test('sends the bearer token with both requests', async () => {
    const { sender, requests } = await createSender(respondWithMediaInfo(), respondWith(200, 'bytes'));
    await sender.downloadMedia('77', 5);
    expect(requests.map(({ url, headers }) => [url, headers.authorization])).toEqual([
      ['/77', 'Bearer token'],
      ['/file', 'Bearer token'],
    ]);
  });

  test('requests no cleartext URL outside apiUrl', async () => {
    const otherServer = await startLoopbackServer(respondWith(200, 'bytes'));
    const { sender } = await createSender(respondWithMediaInfo({ url: otherServer.url }));
    await sender.downloadMedia('77', 5);
    expect(otherServer.requests).toEqual([]);
  });

  test.each([
    ['an expired id', [respondWith(400, { error: { code: 100 } })], 'not_found'],
    ['an expired token', [respondWith(401, { error: { code: 190 } })], 'account_fault'],
    ['a file_size above maxBytes', [respondWithMediaInfo({ file_size: 6 })], 'too_large'],
    ['a body above maxBytes', [respondWithMediaInfo(), respondWith(200, 'more bytes')], 'too_large'],
    ['an expired URL', [respondWithMediaInfo(), respondWith(404, '')], 'service_unavailable'],
    ['a stalled file', [respondWithMediaInfo(), stallBody], 'service_unavailable'],
    ['a dropped connection', [respondWithMediaInfo(), dropConnection], 'service_unavailable'],
  ])('%s fails with its reason', async (_label, responders, reason) => {
    const { sender } = await createSender(...responders);
    expect(await sender.downloadMedia('77', 5)).toEqual({ downloaded: false, reason });
  });
});

describe('listTemplates', () => {
  const template = { name: 'installment_due', language: 'pt_BR', status: 'APPROVED', category: 'UTILITY' };
  const firstPage = respondWith(200, { data: [template], paging: { next: 'url', cursors: { after: 'c1' } } });
  const lastPage = respondWith(200, { data: [template], paging: { cursors: { after: 'c2' } } });

  test("returns the business account's templates", async () => {
    const { sender, requests } = await createSender(lastPage);
    expect((await sender.listTemplates('2002')).templates).toEqual([
      { name: 'installment_due', languageCode: 'pt_BR', status: 'APPROVED', category: 'UTILITY' },
    ]);
    expect(requests[0].url).toMatch(/^\/2002\/message_templates\?/);
  });

  test('follows the cursor to the last page', async () => {
    const { sender, requests } = await createSender(firstPage, lastPage);
    expect((await sender.listTemplates('2002')).templates).toHaveLength(2);
    expect(requests[1].url).toContain('after=c1');
  });

  test('stops after six pages when the server repeats its cursor', async () => {
    const { sender, requests } = await createSender(firstPage);
    await sender.listTemplates('2002');
    expect(requests).toHaveLength(6);
  });

  test('fails as account_fault without the management permission', async () => {
    const { sender } = await createSender(respondWith(403, { error: { code: 200 } }));
    expect(await sender.listTemplates('2002')).toEqual({
      listed: false,
      reason: 'account_fault',
      errorCode: 200,
    });
  });
});
