import { expect, test, vi } from 'vitest';
import { createTestAttachment } from '../factories/conversations.js';
import { createJpegFile, createPdfFile, uploadTestFile } from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createFamily } from './familyFixture.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const photo = createJpegFile().content;
const voiceNote = Buffer.concat([
  Buffer.from('OggS\0\x02'),
  Buffer.alloc(22),
  Buffer.from('OpusHead'),
  Buffer.alloc(64),
]);

function requestFile(user, messageId: string) {
  return user.get(`/conversation-messages/${messageId}/file`).responseType('blob');
}

test.each([
  ['image', 'image/jpeg', photo],
  ['document', 'application/pdf', (await createPdfFile()).content],
  ['audio', 'audio/ogg', voiceNote],
])('a received %s is downloaded and can be opened', async (type, contentType, content) => {
  const { admin, receiveMedia, listMessages } = await createFamily(server);
  await receiveMedia(type, content, contentType);
  const response = await requestFile(admin, (await listMessages())[0].id);
  expect([response.type, response.body]).toEqual([contentType, content]);
});

test('a file whose content is not its declared type is not kept', async () => {
  const { receiveMedia, listMessages } = await createFamily(server);
  await receiveMedia('document', Buffer.from('<html></html>'), 'application/pdf');
  expect(await listMessages()).toMatchObject([
    { mediaType: 'document', fileKey: null, isDownloading: false },
  ]);
});

test('a file that WhatsApp no longer has stops downloading', async () => {
  const { receiveMedia, listMessages } = await createFamily(server);
  vi.spyOn(server.adapters.whatsAppSender, 'downloadMedia').mockResolvedValueOnce({
    downloaded: false,
    reason: 'not_found',
  });
  await receiveMedia('image', photo, 'image/jpeg');
  expect(await listMessages()).toMatchObject([{ fileKey: null, isDownloading: false }]);
});

test("a guardian cannot open another family's WhatsApp photo", async () => {
  const { admin, unit, receiveMedia, listMessages } = await createFamily(server);
  const { guardianId } = await createTestStudent(admin, { guardian: { fullName: 'Renata Souza' } });
  const otherGuardian = await loginAsRole(server, unit.id, 'guardian', { guardianId });
  await receiveMedia('image', photo, 'image/jpeg');
  expect((await requestFile(otherGuardian, (await listMessages())[0].id)).status).toBe(404);
});

test("staff's photo goes out on WhatsApp within the 24 hours", async () => {
  const { admin, guardianId, receiveMessage } = await createFamily(server);
  await receiveMessage('Which book is it?');
  await createTestAttachment(admin, guardianId);
  await server.runJobs();
  expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
    { content: { type: 'file', file: { content: photo } } },
  ]);
});

test("staff's photo gets 409 reply_window_closed outside the 24 hours", async () => {
  const { admin, path } = await createFamily(server);
  const { body } = await uploadTestFile(admin, `${path}/attachments`, createJpegFile());
  expect(body.code).toBe('reply_window_closed');
});

test('anonymizing a guardian deletes their attachments', async () => {
  const { admin, unit, guardian, guardianId } = await createFamily(server);
  await createTestAttachment(guardian, guardianId);
  await readBody(admin.post(`/guardians/${guardianId}/anonymize`, {}));
  expect(
    await server.database.selectFrom('files').select('key').where('unitId', '=', unit.id).execute(),
  ).toEqual([]);
});
