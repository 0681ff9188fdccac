import { describe, expect, test } from 'vitest';
import { createPngFile, uploadTestLogo } from '../factories/branding.js';
import { createTestTemplate, openLink, uploadTestFile } from '../factories/documents.js';
import { createTestNetwork, createTestSchool, inviteTestUser, loginAsRole } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: { APP_STORE_URL: 'https://store.example.com/cognate' } });
const anonymousClient = createTestClient(server);
await createTestSchool(server, { name: 'Horizonte <Idiomas>' });

test("getServerInfo gives the school's name and the minimum app version without a token", async () => {
  expect(await readBody(anonymousClient.get('/server-info'))).toEqual({
    name: 'Horizonte <Idiomas>',
    minimumAppVersion: '0.2.0',
    logoUrl: null,
    privacyPolicyUrl: 'https://school.example.com/privacy',
    appStoreUrl: 'https://store.example.com/cognate',
    playStoreUrl: null,
  });
});

describe('a logo', () => {
  test('is served without a token', async () => {
    const { logoUrl } = await uploadTestLogo((await createTestSchool(server)).admin);
    expect((await openLink(server, logoUrl)).type).toBe('image/png');
  });

  test("is the franchisor's again after the unit removes its own", async () => {
    const { franchisor, admin } = await createTestNetwork(server);
    const { logoUrl } = await uploadTestLogo(franchisor);
    await uploadTestLogo(admin);
    expect(await readBody(admin.delete('/branding/logo'))).toMatchObject({ logoUrl, hasOwnLogo: false });
  });

  test.each([
    ['truncated', createPngFile().content.subarray(0, 45)],
    ['over 4 megapixels', createPngFile(2001, 2000).content],
    ['an SVG', Buffer.from('<svg onload="alert(1)"/>')],
  ])('is refused when it is %s', async (_description, content) => {
    const { admin } = await createTestSchool(server);
    const response = await uploadTestFile(admin, '/branding/logo', { name: 'logo.png', content });
    expect(response.body.code).toBe('logo_unsupported');
  });

  test('is embedded in a PDF', async () => {
    const { admin } = await createTestSchool(server);
    await uploadTestLogo(admin);
    const poster = await readBody(admin.get('/branding/poster').responseType('blob'));
    expect(poster.toString('latin1')).toContain('/Subtype /Image');
  });

  test('is shown in an email', async () => {
    const { admin } = await createTestSchool(server);
    const { logoUrl } = await uploadTestLogo(admin);
    await inviteTestUser(admin);
    await server.runJobs();
    expect(server.adapters.mailSender.messages.at(-1).html).toContain(
      new URL(logoUrl).searchParams.get('key'),
    );
  });
});

test('getLogo returns 404 for the key of another file', async () => {
  const template = await createTestTemplate((await createTestSchool(server)).admin);
  const { fileKey } = await server.database
    .selectFrom('templates')
    .select('fileKey')
    .where('id', '=', template.id)
    .executeTakeFirstOrThrow();
  expect((await anonymousClient.get(`/logo?key=${fileKey}`)).status).toBe(404);
});

test('updateBranding refuses a policy link that is not HTTPS', async () => {
  const { admin } = await createTestSchool(server);
  expect((await admin.patch('/branding', { ownPrivacyPolicyUrl: 'javascript:alert(1)' })).status).toBe(400);
});

describe('pages', () => {
  test.each(['/join', '/privacy'])("%s escapes the school's name", async (path) => {
    const { text } = await anonymousClient.get(path);
    expect(text).toContain('Horizonte &lt;Idiomas&gt;');
    expect(text).not.toContain('<Idiomas>');
  });

  test("/privacy follows the browser's language", async () => {
    expect((await anonymousClient.get('/privacy').set('Accept-Language', 'pt-PT')).text).toContain(
      'Aviso de privacidade',
    );
  });

  test('an invitation links only to the configured store', async () => {
    const { token } = await inviteTestUser((await createTestSchool(server)).admin);
    const { text } = await anonymousClient.get(`/auth/password?token=${token}`);
    expect(text.match(/Get it on [\w ]+/g)).toEqual(['Get it on the App Store']);
  });
});

test('a repeated privacy request raises one task for the admins', async () => {
  const { unit, admin } = await createTestSchool(server);
  const secretary = await loginAsRole(server, unit.id, 'secretary', { displayName: 'Rita Alves' });
  await readBody(secretary.post('/privacy-requests', { kind: 'deletion' }));
  await readBody(secretary.post('/privacy-requests', { kind: 'deletion' }));
  expect((await readBody(admin.get('/tasks'))).items).toMatchObject([
    { title: 'Rita Alves asks for their account and data to be deleted' },
  ]);
});
