import { useTranslation } from 'react-i18next';
import { showToast } from '../feedback/toastStore';
import { useConfirm } from '../feedback/useConfirm';
import { CameraDeniedError, useDevice, type PhotoRequest, type PickedFile } from './deviceAdapters';

/** Opens the camera or the library. It resolves to null when the user cancels, or after it has explained a failure. */
export function usePickPhoto(): (request: PhotoRequest) => Promise<PickedFile | null> {
  const { t } = useTranslation('people');
  const device = useDevice();
  const confirm = useConfirm();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photo.deniedTitle'),
      message: t('photo.deniedMessage'),
      confirmLabel: t('photo.openSettings'),
    });
    if (isConfirmed) await device.openAppSettings();
  }

  return async (request) => {
    try {
      return await device.pickPhoto(request);
    } catch (error) {
      if (error instanceof CameraDeniedError) await offerSettings();
      else showToast(t('photo.unreadable'), 'error');
      return null;
    }
  };
}
