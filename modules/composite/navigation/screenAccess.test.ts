import { readdirSync } from 'node:fs';
import { createTestSession } from '@/test/testSession';
import { getDrawerGroups } from './drawerItems';
import { canOpenScreen, screenAccess } from './screenAccess';
import { getVisibleTabs } from './tabs';

function createSession(userOverrides, audience = 'staff') {
  const { user } = createTestSession(userOverrides);
  return { user, unit: { ...user.unit, parentUnitId: 'head-office' }, audience };
}

test('every screen above the tabs declares its permission', () => {
  const screenNames = readdirSync('app/(app)', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.startsWith('(drawer)') && path !== '_layout.tsx')
    .map((path) => path.replace('.tsx', ''));
  expect(Object.keys(screenAccess).sort()).toEqual(screenNames.sort());
});

test("a secretary's drawer has no orders and no catalogue", () => {
  const hrefs = getDrawerGroups(createSession({ role: 'secretary' })).flatMap(({ items }) =>
    items.map(({ href }) => href),
  );
  expect(hrefs).toEqual(expect.arrayContaining(['/inventory', '/tasks', '/settings']));
  expect(hrefs).not.toContain('/unit-orders');
  expect(hrefs).not.toContain('/catalogue');
});

test.each(['expenses/new', 'delinquency', 'settings/payment-details', 'people/[id]/anonymize'])(
  'a secretary cannot open %s',
  (screenName) => {
    expect(canOpenScreen(createSession({ role: 'secretary' }), screenAccess[screenName])).toBe(false);
  },
);

test("a franchisor opens a unit's screen only inside a unit", () => {
  const access = screenAccess['people/new'];
  expect(canOpenScreen(createSession({ role: 'franchisor' }, 'network'), access)).toBe(false);
  expect(canOpenScreen(createSession({ role: 'franchisor' }, 'staff'), access)).toBe(true);
});

test('the tabs follow the permissions that the server sent, whatever the role', () => {
  const session = createSession({ role: 'admin', permissions: ['account.manage', 'leads.manage'] });
  expect(getVisibleTabs(session)).toEqual(['index', 'leads']);
});
