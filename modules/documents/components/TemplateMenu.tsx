import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { useUpdateTemplate } from '../hooks/useUpdateTemplate';
import { RenameTemplateSheet } from './RenameTemplateSheet';

interface TemplateMenuProps {
  template: Schemas['Template'];
  onReplace(): void;
}

export function TemplateMenu({ template, onReplace }: TemplateMenuProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { hasPermission } = usePermissions();
  const confirm = useConfirm();
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const { shareDownload } = useShareDownload();
  const { id, name, canEdit, published } = template;
  const { updateTemplate } = useUpdateTemplate(id);
  const isEditable = canEdit && !template.archivedAt;

  async function confirmChange(action: 'archive' | 'unpublish'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`confirm.${action}.title`, { name }),
      message: t(`confirm.${action}.message`),
      confirmLabel: t(`actions.${action}`),
      isDestructive: true,
    });
    if (isConfirmed) updateTemplate(action === 'archive' ? { archived: true } : { published: false });
  }

  const actions: (SheetAction | false)[] = [
    {
      label: t('actions.shareFile'),
      description: t('actions.shareFileHint'),
      icon: 'share-outline',
      onPress: () => shareDownload('/templates/{id}/file', { path: { id } }, template.fileName),
    },
    isEditable && {
      label: t('actions.replace'),
      description: t('actions.replaceHint'),
      icon: 'swap-horizontal-outline',
      onPress: onReplace,
    },
    isEditable && { label: t('actions.rename'), icon: 'create-outline', onPress: renameSheet.open },
    template.isDefault && {
      label: t('actions.unsetDefault'),
      icon: 'star-half-outline',
      onPress: () => updateTemplate({ isDefault: false }),
    },
    isEditable &&
      hasPermission('templates.publish') && {
        label: t(published ? 'actions.unpublish' : 'actions.publish'),
        icon: 'business-outline',
        onPress: () => (published ? confirmChange('unpublish') : updateTemplate({ published: true })),
      },
    isEditable && {
      label: t('actions.archive'),
      icon: 'archive-outline',
      isDestructive: true,
      onPress: () => confirmChange('archive'),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={name}
          actions={actions.map((action) => action && { ...action, needsConnection: true })}
          onClose={menu.close}
        />
      )}
      {renameSheet.isOpen && <RenameTemplateSheet template={template} onClose={renameSheet.close} />}
    </>
  );
}
