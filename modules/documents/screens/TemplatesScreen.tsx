import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen, Toolbar } from '@/common/components/layout/Screen';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { languageOptions } from '@/i18n';
import { UnacceptedContractList } from '../components/acceptance/UnacceptedContractList';
import { DocumentList } from '../components/DocumentList';
import { TemplateList } from '../components/TemplateList';
import { TEMPLATE_MIME_TYPES } from '../mimeTypes';

type Segment = 'templates' | 'generated' | 'archived';

const filters = ['all', 'unaccepted'] as const;

function openTemplate({ id }: Schemas['Template']): void {
  router.push(`/templates/${id}`);
}

function AllDocuments(): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <DocumentList
      empty={
        <EmptyState
          icon="documents"
          title={t('empty.documents.title')}
          message={t('empty.documents.unitMessage')}
          action={{
            label: t('empty.documents.openPeople'),
            icon: 'people-outline',
            onPress: () => router.dismissTo('/people'),
          }}
        />
      }
    />
  );
}

function GeneratedDocuments(): ReactElement {
  const { t } = useTranslation('documents');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  return (
    <>
      <Toolbar>
        <FilterChips
          options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      {filter === 'all' ? <AllDocuments /> : <UnacceptedContractList />}
    </>
  );
}

function TemplateManager(): ReactElement {
  const { t } = useTranslation('documents');
  const { audience } = useSession();
  const [segment, setSegment] = useState<Segment>('templates');
  const addSheet = useDisclosure();
  const upload = useFileUpload('/templates', { mimeTypes: TEMPLATE_MIME_TYPES, onSuccess: openTemplate });
  const createStarter = useApiMutation('post', '/templates/starter', {
    onSuccess: openTemplate,
    onError: showErrorToast,
  });

  const segments: Segment[] =
    audience === 'network' ? ['templates', 'archived'] : ['templates', 'generated', 'archived'];
  // Tags are filled in the unit's language, so only the network, whose units can differ, chooses another.
  const starters =
    audience === 'network'
      ? languageOptions.map(({ value }) => ({ language: value, label: t(`add.starters.${value}`) }))
      : [{ language: undefined, label: t('add.starter'), description: t('add.starterHint') }];
  const addActions: SheetAction[] = [
    {
      label: t('add.upload'),
      description: t('add.uploadHint'),
      icon: 'cloud-upload-outline',
      needsConnection: true,
      onPress: upload.start,
    },
    ...starters.map(({ language, ...text }): SheetAction => ({
      ...text,
      icon: 'sparkles-outline',
      needsConnection: true,
      onPress: () => createStarter.mutate({ body: { language } }),
    })),
  ];

  return (
    <Screen
      title={t('title')}
      actions={
        <HeaderButton
          label={t('tags.short')}
          icon="code-slash-outline"
          variant="text"
          onPress={() => router.push('/templates/tags')}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={segments.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          <UploadStatus upload={upload} />
        </>
      }
    >
      {segment === 'generated' ? (
        <GeneratedDocuments />
      ) : (
        <TemplateList isArchived={segment === 'archived'} onAdd={addSheet.open} />
      )}
      {addSheet.isOpen && (
        <ActionSheet title={t('add.title')} actions={addActions} onClose={addSheet.close} />
      )}
    </Screen>
  );
}

/** Without the permission for templates, it lists only the generated documents. */
export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { hasPermission } = usePermissions();
  if (hasPermission('templates.manage')) return <TemplateManager />;
  return (
    <Screen title={t('title')}>
      <GeneratedDocuments />
    </Screen>
  );
}
