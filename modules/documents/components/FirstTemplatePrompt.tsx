import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import { Notice } from '@/common/components/content/Notice';
import { Column } from '@/common/components/layout/Layout';
import { EmptyState } from '@/common/feedback/EmptyState';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { usePermissions } from '@/common/session/usePermissions';
import { spacing } from '@/common/theme';
import { TEMPLATE_MIME_TYPES } from '../mimeTypes';

/** Adds a template inside the contract sheet, so that a school's first contract needs no other screen. */
export function FirstTemplatePrompt({ onAdded }: { onAdded(templateId: string): void }): ReactElement {
  const { t } = useTranslation('documents');
  const { hasPermission } = usePermissions();
  const onSuccess = ({ id }: { id: string }): void => onAdded(id);
  const upload = useFileUpload('/templates', { mimeTypes: TEMPLATE_MIME_TYPES, onSuccess });
  const starter = useApiMutation('post', '/templates/starter', { onSuccess });
  if (!hasPermission('templates.manage')) {
    return (
      <EmptyState
        icon="document-text"
        title={t('empty.templates.title')}
        message={t('contract.askForTemplate')}
      />
    );
  }
  return (
    <Column style={{ paddingHorizontal: spacing.lg }}>
      <UploadStatus upload={upload} />
      {starter.error && <Notice tone="error" message={getErrorMessage(starter.error)} />}
      <EmptyState
        icon="document-text"
        title={t('empty.templates.title')}
        message={t('empty.templates.message')}
        action={{
          label: t('add.starter'),
          icon: 'sparkles-outline',
          isLoading: starter.isPending,
          needsConnection: true,
          onPress: () => starter.mutate({ body: {} }),
        }}
        secondaryAction={{ label: t('add.upload'), needsConnection: true, onPress: upload.start }}
      />
    </Column>
  );
}
