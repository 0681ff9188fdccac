import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Alert, Appearance, Platform } from 'react-native';
import { showErrorToast } from '../feedback/toastStore';
import { nativeAdapters } from './nativeAdapters';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('../feedback/toastStore');
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('@/test/fakeFileSystem'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { DatePicker } = nativeAdapters;
const receipt = { fileName: 'Receipt 1/2.pdf', mimeType: 'application/pdf', content: new Uint8Array([1, 2]) };

beforeEach(() => jest.clearAllMocks());

test('secureStorage writes to the keychain of this device only', async () => {
  await nativeAdapters.secureStorage.setItem('session', 'tokens');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('confirm resolves the button %s to %s', async (buttonText, expectedResult) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons.find((button) => button.text === buttonText).onPress();
  });
  const confirmation = { title: 'Delete?', message: '', confirmLabel: 'Delete', cancelLabel: 'Cancel' };
  expect(await nativeAdapters.confirm(confirmation)).toBe(expectedResult);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('setAppearance applies %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  nativeAdapters.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('pickFile appends the file to a form by reference', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.csv', name: 'a.csv', mimeType: 'text/csv' }],
  });
  const form = { append: jest.fn() };
  (await nativeAdapters.pickFile(['text/csv'])).appendTo(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', { uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv' });
});

test('pickFile resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeAdapters.pickFile(['text/csv'])).toBeNull();
});

test('pickFile rejects when the platform refuses to open the picker', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('picker is unavailable'));
  await expect(nativeAdapters.pickFile(['text/csv'])).rejects.toThrow('picker is unavailable');
});

test('shareFile shares a cached copy whose name has no path separator', async () => {
  await nativeAdapters.shareFile(receipt);
  expect(shareAsync.mock.calls[0][0]).toBe(`${Paths.cache}/shared/Receipt 1-2.pdf`);
});

test('shareFile resolves when a cancelled share sheet never reports back', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  await expect(nativeAdapters.shareFile(receipt)).resolves.toBeUndefined();
});

test('shareFile shows an error when the platform refuses to share', async () => {
  const error = new Error('sharing is unavailable');
  shareAsync.mockRejectedValueOnce(error);
  await nativeAdapters.shareFile(receipt);
  expect(showErrorToast).toHaveBeenCalledWith(error);
});

test('deleteSharedFiles removes the cached copy', async () => {
  await nativeAdapters.shareFile(receipt);
  nativeAdapters.deleteSharedFiles();
  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
});

test('shareHtmlAsPdf prints on A4 with margins', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf' });
  await nativeAdapters.shareHtmlAsPdf('<p>Contract</p>', 'Contract.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Contract</p>',
    width: 595,
    height: 842,
    margins: { top: 51, right: 51, bottom: 51, left: 51 },
  });
});

test("DatePicker reports the date chosen in the platform's picker", async () => {
  const onSelect = jest.fn();
  const chosenDate = new Date(2027, 2, 5);
  render(<DatePicker mode="date" title="Due" value={new Date()} onSelect={onSelect} onClose={jest.fn()} />);
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.calls[0][0].onChange({ type: 'set' }, chosenDate);
  } else {
    fireEvent(await screen.findByTestId('date-picker'), 'change', { type: 'set' }, chosenDate);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(onSelect).toHaveBeenCalledWith(chosenDate);
});
