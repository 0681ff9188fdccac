import { renderHook } from '@testing-library/react-native';
import { createTestSession } from '@/test/testSession';
import { restoreSession } from './sessionStore';
import { usePermissions } from './usePermissions';
import { useSession } from './useSession';

function restoreStoredUser(userOverrides) {
  const json = JSON.stringify(createTestSession(userOverrides));
  return restoreSession({ getItem: async (key) => (key === 'session' ? json : null) });
}

test.each([
  { role: 'franchisor', expectedAudience: 'network' },
  { role: 'teacher', expectedAudience: 'teacher' },
  { role: 'guardian', expectedAudience: 'portal' },
])(
  "a $role's session that was stored without permissions gets the $expectedAudience layout",
  async ({ role, expectedAudience }) => {
    await restoreStoredUser({ role, permissions: undefined });

    expect(renderHook(useSession).result.current.audience).toBe(expectedAudience);
  },
);

test("a stored session keeps the permissions that the server sent, not its role's", async () => {
  await restoreStoredUser({ role: 'admin', permissions: ['account.manage'] });

  expect(renderHook(usePermissions).result.current.hasPermission('expenses.manage')).toBe(false);
});
