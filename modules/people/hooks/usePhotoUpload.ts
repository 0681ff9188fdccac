import { useTranslation } from 'react-i18next';
import { useFileUpload, type FileUpload } from '@/common/api/hooks/useFileUpload';
import type { PhotoRequest } from '@/common/device/deviceAdapters';
import { usePickPhoto } from '@/common/device/usePickPhoto';
import { showToast } from '@/common/feedback/toastStore';

const PHOTO_SIZE = 512;

export interface PhotoUpload extends FileUpload {
  /** Opens the camera or the library, and uploads the result. */
  startFrom(source: PhotoRequest['source']): Promise<void>;
}

export function usePhotoUpload(personId: string): PhotoUpload {
  const { t } = useTranslation('people');
  const pickPhoto = usePickPhoto();
  const upload = useFileUpload('/people/{id}/photo', {
    mimeTypes: ['image/jpeg', 'image/png'],
    path: { id: personId },
    onSuccess: () => showToast(t('photo.saved')),
  });

  async function startFrom(source: PhotoRequest['source']): Promise<void> {
    const file = await pickPhoto({ source, maxSize: PHOTO_SIZE, isSquare: true });
    if (file) upload.sendFile(file);
  }

  return { ...upload, startFrom };
}
