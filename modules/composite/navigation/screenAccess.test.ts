import { readdirSync } from 'node:fs';
import { drawerItems } from './drawerItems';
import { screenAccess } from './screenAccess';

test('every screen above the tabs declares its audiences', () => {
  const screenNames = readdirSync('app/(app)', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.startsWith('(drawer)') && path !== '_layout.tsx')
    .map((path) => path.replace('.tsx', ''));
  expect(Object.keys(screenAccess).sort()).toEqual(screenNames.sort());
});

test.each(drawerItems)(
  'the drawer offers $href only to audiences that may open it',
  ({ href, audiences }) => {
    const screen = screenAccess[href.slice(1)] ?? screenAccess[`${href.slice(1)}/index`];
    expect(screen?.audiences).toEqual(expect.arrayContaining(audiences));
  },
);
