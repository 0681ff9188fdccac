import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createQueryOptions, useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { Button, type ButtonProps } from '@/common/components/controls/Button';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useSession } from '@/common/session/useSession';
import { PageView } from '../components/PageView';
import { TemplateDetails } from '../components/TemplateDetails';
import { TemplateMenu } from '../components/TemplateMenu';
import { useUpdateTemplate } from '../hooks/useUpdateTemplate';
import { TEMPLATE_MIME_TYPES } from '../mimeTypes';

const segments = ['details', 'preview'] as const;

function TemplatePreview({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('documents');
  const previewQuery = useQuery({
    ...createQueryOptions('/templates/{id}/preview', { path: { id } }),
    gcTime: 0,
    meta: { isTransient: true },
  });
  return <PageView title={t('segments.preview')} query={previewQuery} />;
}

export function TemplateScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { audience } = useSession();
  const [segment, setSegment] = useState<(typeof segments)[number]>('details');
  const templateQuery = useApiQuery('/templates/{id}', { path: { id } });
  const template = hasContent(templateQuery) ? templateQuery.data : undefined;
  const { updateTemplate, isUpdating } = useUpdateTemplate(id);
  const upload = useFileUpload('/templates/{id}/file', {
    path: { id },
    mimeTypes: TEMPLATE_MIME_TYPES,
    onSuccess: () => showToast(t('template.replaced')),
  });

  function getNextAction({
    archivedAt,
    unknownTags,
    canEdit,
    published,
    isDefault,
  }: Schemas['Template']): ButtonProps | false {
    if (archivedAt)
      return { label: t('actions.restore'), onPress: () => updateTemplate({ archived: false }) };
    if (unknownTags.length > 0) return canEdit && { label: t('actions.replace'), onPress: upload.start };
    if (audience === 'network')
      return (
        !published && { label: t('actions.publish'), onPress: () => updateTemplate({ published: true }) }
      );
    return (
      !isDefault && { label: t('actions.setDefault'), onPress: () => updateTemplate({ isDefault: true }) }
    );
  }

  const nextAction = template && getNextAction(template);
  const screenProps = template && {
    title: template.name,
    actions: <TemplateMenu template={template} onReplace={upload.start} />,
    toolbar: (
      <>
        <SegmentedControl
          options={segments.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        <UploadStatus upload={upload} />
      </>
    ),
    footer: nextAction && (
      <Button {...nextAction} isLoading={isUpdating || upload.isPending} needsConnection />
    ),
  };

  return template && segment === 'preview' ? (
    <Screen {...screenProps}>
      <TemplatePreview id={id} />
    </Screen>
  ) : (
    <ScrollScreen title={t('title')} {...screenProps}>
      <QueryView query={templateQuery} skeleton={[1, 5]}>
        {(loadedTemplate) => <TemplateDetails template={loadedTemplate} />}
      </QueryView>
    </ScrollScreen>
  );
}
