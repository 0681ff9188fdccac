import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { useDisclosure } from '@/common/hooks/useDisclosure';

interface AttachmentFieldProps {
  file: PickedFile | null;
  onChange(file: PickedFile | null): void;
}

export function AttachmentField({ file, onChange }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation('announcements');
  const sheet = useDisclosure();
  return (
    <>
      {file ? (
        <RowGroup>
          <ListRow
            title={file.name}
            leading={<IconTile icon="attach" />}
            action={
              <IconButton
                icon="close"
                size="md"
                label={t('form.removeAttachment')}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <Button variant="tonal" icon="attach" label={t('form.attach')} onPress={sheet.open} />
      )}
      {sheet.isOpen && (
        <AttachmentSheet
          title={t('form.attach')}
          kinds={['image', 'pdf']}
          onPick={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
