import { act } from '@testing-library/react-native';
import { CameraDeniedError } from '@/common/device/deviceAdapters';
import { renderAppHook } from '@/test/renderScreen';
import { usePhotoUpload } from './usePhotoUpload';

test("a refused camera leads to the phone's settings", async () => {
  const { device, result } = renderAppHook(() => usePhotoUpload('1'), {
    pickPhoto: () => Promise.reject(new CameraDeniedError()),
    openAppSettings: jest.fn(),
  });
  await act(() => result.current.startFrom('camera'));
  expect(device.openAppSettings).toHaveBeenCalled();
});
