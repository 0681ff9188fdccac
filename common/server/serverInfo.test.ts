import { installFakeApi } from '@/test/fakeApi';
import { startTestSession } from '@/test/testSession';
import { fetchServer, isOlderVersion } from './serverInfo';

test.each([
  ['0.9.0', '0.10.0', true],
  ['0.10.0', '0.10.0', false],
  ['1.0.0', '0.10.3', false],
])('isOlderVersion(%s, %s) is %s', (version, otherVersion, expected) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expected);
});

test('fetchServer rejects a host that is not a Cognate server', async () => {
  installFakeApi({ 'GET /server-info': { status: 'ok' } });
  await expect(fetchServer('https://other.example')).rejects.toThrow();
});

test("fetchServer does not send the session's token", async () => {
  startTestSession();
  const requests = installFakeApi({});
  await fetchServer('https://other.example').catch(() => undefined);
  expect(requests[0].headers).not.toHaveProperty('authorization');
});
