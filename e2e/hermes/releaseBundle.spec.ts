import { expect, test } from '@playwright/test';
import { logInAsDemo, type DemoRole } from '../support/api';
import { exportBundle, runBundle } from './runBundle';

const homeTextByRole = {
  franchisor: 'Campinas',
  admin: 'Revenue this month',
  secretary: 'Pending requests',
  teacher: 'English B1',
  student: 'Balance due',
  guardian: 'Balance due',
};

test.skip(process.platform === 'linux' && process.arch !== 'x64', 'hermes-engine-cli has no VM for this CPU');

let bundle: string;

test.beforeAll(() => {
  bundle = exportBundle();
});

test('the app starts on sign-in', async () => {
  const { errors, texts } = await runBundle(bundle);
  expect(errors).toEqual([]);
  expect(texts).toContain('Sign in');
});

for (const [role, expectedText] of Object.entries(homeTextByRole)) {
  test(`the ${role}'s Home renders its data`, async () => {
    const { errors, texts } = await runBundle(bundle, await logInAsDemo(role as DemoRole));
    expect(errors).toEqual([]);
    expect(texts.join(' ').replaceAll('\u00a0', ' ')).toContain(expectedText);
  });
}

test('a screen that calls an API missing from Hermes is reported', async () => {
  const faultyBundle = bundle.replace('function SignInScreen() {', '$& [].toSorted();');
  expect((await runBundle(faultyBundle)).errors[0]).toMatch(/undefined is not a function/);
});
