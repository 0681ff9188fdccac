import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { MaterialRow } from './MaterialRow';
import { ShareFileSheet, ShareLinkSheet } from './ShareSheets';

const PAGE_SIZE = 10;

function RemoveButton({ material: { id, title } }: { material: Schemas['ClassMaterial'] }): ReactElement {
  const { t } = useTranslation(['classMaterials', 'common']);
  const confirm = useConfirm();
  const removal = useApiMutation('delete', '/class-materials/{id}', {
    onSuccess: () => showToast(t('common:removed')),
    onError: (error) => showErrorToast(error),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title', { title }),
      message: t('remove.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path: { id } });
  }

  return (
    <IconButton
      icon="trash-outline"
      size="md"
      color="secondaryText"
      label={t('remove.label', { title })}
      disabled={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}

/** A class's materials, for its teacher and the office. */
export function ClassMaterialsSection({
  classId,
  isOpen,
}: {
  classId: string;
  isOpen: boolean;
}): ReactElement {
  const { t } = useTranslation(['classMaterials', 'common']);
  const { formatDate } = useFormatter();
  const materials = useApiList('/class-materials', { query: { classId, limit: PAGE_SIZE } });
  const sourceSheet = useDisclosure();
  const linkSheet = useDisclosure();
  const [file, setFile] = useState<PickedFile>();
  const shareAction = isOpen
    ? { label: t('share'), needsConnection: true, onPress: sourceSheet.open }
    : undefined;
  const hasMaterials = materials.items.length > 0;

  return (
    <Section
      title={t('title')}
      action={shareAction && hasMaterials ? { ...shareAction, label: t('common:add') } : undefined}
    >
      <QueryView query={materials.query} skeleton={[3]}>
        {() =>
          hasMaterials ? (
            <RowGroup>
              {materials.items.map((material) => (
                <MaterialRow
                  key={material.id}
                  material={material}
                  detail={formatDate(toCalendarDate(new Date(material.createdAt)), 'short')}
                  action={<RemoveButton material={material} />}
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon="folder-open"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={shareAction}
            />
          )
        }
      </QueryView>
      <LoadMoreButton list={materials} />
      {sourceSheet.isOpen && (
        <AttachmentSheet
          title={t('share')}
          subtitle={t('typesHint')}
          kinds={['pdf', 'audio', 'image']}
          otherActions={[{ label: t('shareLink'), icon: 'link-outline', onPress: linkSheet.open }]}
          onPick={setFile}
          onClose={sourceSheet.close}
        />
      )}
      {linkSheet.isOpen && <ShareLinkSheet classId={classId} onClose={linkSheet.close} />}
      {file && <ShareFileSheet classId={classId} file={file} onClose={() => setFile(undefined)} />}
    </Section>
  );
}
