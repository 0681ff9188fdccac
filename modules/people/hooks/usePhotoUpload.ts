import { useTranslation } from 'react-i18next';
import { useFileUpload, type FileUpload } from '@/common/api/hooks/useFileUpload';
import { CameraDeniedError, useDevice, type PhotoRequest } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

const PHOTO_SIZE = 512;

export interface PhotoUpload extends FileUpload {
  /** Opens the camera or the library, and uploads the result. */
  startFrom(source: PhotoRequest['source']): Promise<void>;
}

export function usePhotoUpload(personId: string): PhotoUpload {
  const { t } = useTranslation('people');
  const device = useDevice();
  const confirm = useConfirm();
  const upload = useFileUpload('/people/{id}/photo', {
    mimeTypes: ['image/jpeg', 'image/png'],
    path: { id: personId },
    onSuccess: () => showToast(t('photo.saved')),
  });

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photo.deniedTitle'),
      message: t('photo.deniedMessage'),
      confirmLabel: t('photo.openSettings'),
    });
    if (isConfirmed) await device.openAppSettings();
  }

  async function startFrom(source: PhotoRequest['source']): Promise<void> {
    try {
      const file = await device.pickPhoto({ source, maxSize: PHOTO_SIZE, isSquare: true });
      if (file) upload.sendFile(file);
    } catch (error) {
      if (error instanceof CameraDeniedError) await offerSettings();
      else showToast(t('photo.unreadable'), 'error');
    }
  }

  return { ...upload, startFrom };
}
