import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Fab } from '@/common/components/controls/Fab';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useSession } from '@/common/session/useSession';

function TemplateRow({ template }: { template: Schemas['Template'] }): ReactElement {
  const { t } = useTranslation('documents');
  const unknownCount = template.unknownTags.length;
  const details = joinDetails(
    t(`formats.${template.format}`),
    template.published ? t('template.published') : t('template.tagCount', { count: template.tags.length }),
  );
  return (
    <ListRow
      title={template.name}
      subtitle={unknownCount > 0 ? t('template.unknownCount', { count: unknownCount }) : details}
      subtitleColor={unknownCount > 0 ? 'error' : undefined}
      leading={
        <IconTile
          icon={template.published ? 'business-outline' : 'document-text-outline'}
          tone={template.published ? 'accent' : 'primary'}
        />
      }
      trailing={template.isDefault ? <Badge label={t('template.default')} tone="success" /> : undefined}
      onPress={() => router.push(`/templates/${template.id}`)}
    />
  );
}

export function TemplateList({ isArchived, onAdd }: { isArchived: boolean; onAdd(): void }): ReactElement {
  const { t } = useTranslation('documents');
  const { audience } = useSession();
  const templates = useApiList('/templates', { query: { archived: isArchived ? 'true' : undefined } });
  const hasActiveTemplates = !isArchived && templates.items.length > 0;
  const lacksDefault =
    hasActiveTemplates && audience === 'staff' && !templates.items.some(({ isDefault }) => isDefault);
  const emptyKey = isArchived ? 'archived' : 'templates';
  return (
    <>
      <PagedList
        list={templates}
        getKey={(template) => template.id}
        renderRow={(template) => <TemplateRow template={template} />}
        header={lacksDefault && <Notice message={t('template.noDefault')} />}
        empty={
          <EmptyState
            icon={isArchived ? 'archive' : 'document-text'}
            title={t(`empty.${emptyKey}.title`)}
            message={t(`empty.${emptyKey}.message`)}
            action={isArchived ? undefined : { label: t('add.title'), onPress: onAdd }}
          />
        }
      />
      {hasActiveTemplates && (
        <Fab label={t('add.short')} accessibilityLabel={t('add.title')} onPress={onAdd} />
      )}
    </>
  );
}
