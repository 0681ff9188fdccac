import { createEmptySchool, createAccount, type Account } from '../../support/api';
import { findButton } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { createBlankPdf, uploadFile } from '../../support/files';
import { createTrialRequest } from '../../support/leads';

// One frame of MPEG-1 Layer III at 128 kbit/s and 44.1 kHz.
const SILENT_MP3_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00]), Buffer.alloc(413)]);

/** Returns the admin of a school whose one student has sent a PDF and a voice note. */
async function createSchoolWithFiles() {
  const admin = await createEmptySchool();
  const { id } = await admin.post('/people', { kind: 'student', fullName: 'Lia Prado' });
  const student = await createAccount(admin, { role: 'student', personId: id });
  const path = `/conversations/${id}/attachments`;
  await uploadFile(student, path, 'proof.pdf', createBlankPdf(1));
  await uploadFile(student, path, 'note.mp3', Buffer.concat(Array(300).fill(SILENT_MP3_FRAME)));
  return admin;
}

async function findFirstPath(account: Account) {
  return `/conversations/${(await account.get('/conversations')).items[0].id}`;
}

async function findFamilyPath(account: Account) {
  const { items } = await account.get('/conversations?search=Paula%20Carvalho');
  return `/conversations/${items[0].id}`;
}

defineScreens([
  { name: 'inbox-list', path: '/conversations', hasEmptyState: true },
  {
    name: 'inbox-new-message',
    path: '/conversations',
    prepare: (page) => page.getByRole('button', { name: 'New message' }).click(),
  },
  { name: 'inbox-conversation', path: findFamilyPath },
  {
    name: 'inbox-photo',
    path: findFamilyPath,
    prepare: (page) => page.getByRole('button', { name: 'Open photo' }).click(),
  },
  {
    name: 'inbox-pdf',
    createAccount: createSchoolWithFiles,
    path: findFirstPath,
    prepare: (page) => findButton(page, /proof\.pdf/).click(),
  },
  {
    name: 'inbox-voice-note',
    createAccount: createSchoolWithFiles,
    path: findFirstPath,
    prepare: (page) => findButton(page, /^Voice/).click(),
  },
  {
    name: 'inbox-trial-request',
    createAccount: async () => (await createTrialRequest()).admin,
    path: findFirstPath,
  },
  {
    name: 'inbox-failed-reminder',
    path: async (account) =>
      `/conversations/${(await account.get('/messages?isFailed=true')).items[0].conversationId}`,
  },
  { name: 'inbox-own-conversation', role: 'guardian', path: '/my-conversation' },
  { name: 'messaging-failed', path: '/messages?filter=failed', hasEmptyState: true },
]);
