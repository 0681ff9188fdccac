import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { CameraDeniedError } from './deviceAdapters';
import { pickFile } from './nativeFiles';
import { pickPhoto } from './nativePhotos';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resize = jest.fn();

function setPickerResult(size) {
  const result = { canceled: !size, assets: size && [{ uri: 'file:///original.heic', ...size }] };
  launchCameraAsync.mockResolvedValue(result);
  launchImageLibraryAsync.mockResolvedValue(result);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPickerResult({ width: 4032, height: 3024 });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const saveAsync = async ({ format }) => ({ uri: `file:///downscaled.${format}` });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
});

test.each(['camera', 'library'])('pickPhoto uploads a downscaled JPEG from the %s', async (source) => {
  const form = { append: jest.fn() };
  (await pickPhoto({ source, maxSize: 512 })).appendTo(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///downscaled.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 512 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 512 }]]],
  [{ width: 300, height: 200 }, []],
])('pickPhoto limits the longer side of %j to maxSize', async (size, expectedCalls) => {
  setPickerResult(size);
  await pickPhoto({ source: 'library', maxSize: 512 });
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test.each(['camera', 'library'])(
  'pickPhoto resolves to null when the user cancels the %s',
  async (source) => {
    setPickerResult(null);
    expect(await pickPhoto({ source, maxSize: 512 })).toBeNull();
  },
);

test('pickPhoto rejects with CameraDeniedError when the camera permission is refused', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickPhoto({ source: 'camera', maxSize: 512 })).rejects.toBeInstanceOf(CameraDeniedError);
});

test('pickPhoto opens the library without asking for the camera', async () => {
  await pickPhoto({ source: 'library', maxSize: 512 });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('pickFile uploads a HEIC file as a JPEG', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///1', name: 'IMG_1.HEIC', mimeType: 'image/heic' }],
  });
  const form = { append: jest.fn() };
  (await pickFile(['image/heic'])).appendTo(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///downscaled.jpeg',
    name: 'IMG_1.jpg',
    type: 'image/jpeg',
  });
});
