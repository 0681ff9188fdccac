import CookieManager from '@preeternal/react-native-cookie-manager';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeWebContent } from './NativeWebContent';
import { clearWebSession, createStorageResetScript } from './nativeWebSession';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-file-system', () => require('@/test/fakeFileSystem'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const SITE_URL = 'https://books.example.com/b1';

async function renderBook(uri: string, contentType = 'text/html') {
  globalThis.fetch = async () => new Response(null, { headers: { 'Content-Type': contentType } });
  render(<NativeWebContent title="Book" source={{ uri }} />);
  return (await screen.findByLabelText('Book')).props;
}

function renderDocument() {
  render(<NativeWebContent title="Contract" source={{ html: '<p>Contract</p>' }} />);
  return screen.getByLabelText('Contract').props;
}

test('an HTML document runs no script', () => {
  expect(renderDocument().javaScriptEnabled).toBe(false);
});

test("an HTML document does not delete a site's cookies on Android", () => {
  expect(renderDocument().incognito).toBe(Platform.OS === 'ios');
});

test.each([
  ['https://books.example.com/2', true, true],
  ['http://books.example.com/2', true, false],
  ['data:text/html,page', true, false],
  ['blob:https://books.example.com/1', false, true],
  ['about:srcdoc', false, true],
  ['data:text/html,chapter', false, true],
  ['file:///cache/receipt.pdf', false, false],
])('a navigation to %s with isTopFrame %s is answered with %s', async (url, isTopFrame, expectedResult) => {
  expect((await renderBook(SITE_URL)).onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expectedResult);
});

test('a site keeps its sign-in between visits', async () => {
  expect((await renderBook(SITE_URL)).incognito).toBeUndefined();
});

test.each([
  [`${SITE_URL}.pdf?page=2`, 'application/octet-stream'],
  [SITE_URL, 'application/pdf'],
])('only iOS gives %s of type %s to the web view', async (uri, contentType) => {
  const expectedSource = Platform.OS === 'ios' ? { uri } : undefined;
  expect((await renderBook(uri, contentType)).source).toEqual(expectedSource);
});

test('clearWebSession deletes the cookies', async () => {
  await clearWebSession();
  expect(CookieManager.clearAllStores).toHaveBeenCalled();
});

test('the storage reset script changes only after clearWebSession', async () => {
  const script = createStorageResetScript();
  expect(createStorageResetScript()).toBe(script);
  await clearWebSession();
  expect(createStorageResetScript()).not.toBe(script);
});
