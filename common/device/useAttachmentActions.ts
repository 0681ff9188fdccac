import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components/sheets/ActionSheet';
import { showErrorToast } from '../feedback/toastStore';
import { ATTACHED_PHOTO_SIZE, useDevice, type PhotoRequest, type PickedFile } from './deviceAdapters';
import { usePickPhoto } from './usePickPhoto';

export type AttachmentKind = 'image' | 'pdf' | 'word' | 'audio';

export const WORD_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const mimeTypesByKind: Record<AttachmentKind, string[]> = {
  image: ['image/jpeg', 'image/png', 'image/heic', 'image/heif'],
  pdf: ['application/pdf'],
  word: [WORD_MIME_TYPE],
  audio: ['audio/*'],
};

/** The camera, the photo library and the phone's files, as the actions of a sheet. */
export function useAttachmentActions(
  kinds: AttachmentKind[],
  onPick: (file: PickedFile) => void,
): SheetAction[] {
  const { t } = useTranslation();
  const { pickFile } = useDevice();
  const pickPhoto = usePickPhoto();

  async function attachPhoto(source: PhotoRequest['source']): Promise<void> {
    const file = await pickPhoto({ source, maxSize: ATTACHED_PHOTO_SIZE });
    if (file) onPick(file);
  }

  function attachFile(): void {
    pickFile(kinds.flatMap((kind) => mimeTypesByKind[kind])).then(
      (file) => file && onPick(file),
      showErrorToast,
    );
  }

  const fileAction: SheetAction = {
    label: t('attachment.file'),
    icon: 'folder-outline',
    onPress: attachFile,
  };
  if (!kinds.includes('image')) return [fileAction];
  return [
    { label: t('attachment.camera'), icon: 'camera-outline', onPress: () => attachPhoto('camera') },
    { label: t('attachment.library'), icon: 'images-outline', onPress: () => attachPhoto('library') },
    fileAction,
  ];
}
