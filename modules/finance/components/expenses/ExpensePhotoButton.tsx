import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { useDisclosure } from '@/common/hooks/useDisclosure';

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
  const { t } = useTranslation('finance');
  const menu = useDisclosure();
  const label = t(hasPhoto ? 'expense.changePhoto' : 'expense.addPhoto');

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
        <AttachmentSheet
          title={label}
          kinds={['image']}
          onPick={onPick}
          otherActions={[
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
