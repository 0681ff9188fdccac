import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/common/feedback/EmptyState';
import { DocumentList } from '@/modules/documents';
import { PortalScreen } from '../components/PortalScreen';

export function MyDocumentsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const emptyState = (
    <EmptyState
      icon="documents"
      title={t('empty.documents.title')}
      message={t('empty.documents.portalMessage')}
    />
  );
  return (
    <PortalScreen title={t('title')} scrolls={false}>
      {(student) => <DocumentList studentId={student.id} empty={emptyState} />}
    </PortalScreen>
  );
}
