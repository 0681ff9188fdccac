import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import type { PhotoRequest, PickedFile } from '@/common/device/deviceAdapters';
import { usePickPhoto } from '@/common/device/usePickPhoto';
import { useDisclosure } from '@/common/hooks/useDisclosure';

/** The longer side, in pixels. A bill's small print stays legible. */
const PHOTO_SIZE = 2000;

interface ExpensePhotoButtonProps {
  hasPhoto: boolean;
  isLoading?: boolean;
  onPick(file: PickedFile): void;
  onRemove(): unknown;
}

export function ExpensePhotoButton({
  hasPhoto,
  isLoading,
  onPick,
  onRemove,
}: ExpensePhotoButtonProps): ReactElement {
  const { t } = useTranslation(['finance', 'people']);
  const pickPhoto = usePickPhoto();
  const menu = useDisclosure();
  const label = t(hasPhoto ? 'expense.changePhoto' : 'expense.addPhoto');

  async function pickFrom(source: PhotoRequest['source']): Promise<void> {
    const file = await pickPhoto({ source, maxSize: PHOTO_SIZE });
    if (file) onPick(file);
  }

  return (
    <>
      <Button
        label={label}
        icon="camera-outline"
        variant="tonal"
        isLoading={isLoading}
        needsConnection
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title={label}
          actions={[
            { label: t('people:photo.take'), icon: 'camera-outline', onPress: () => pickFrom('camera') },
            { label: t('people:photo.choose'), icon: 'images-outline', onPress: () => pickFrom('library') },
            hasPhoto && {
              label: t('expense.removePhoto'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: onRemove,
            },
          ]}
          onClose={menu.close}
        />
      )}
    </>
  );
}
