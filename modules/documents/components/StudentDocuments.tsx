import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { AttachDocumentButton } from './attachments/AttachDocumentButton';
import { ContractSheet } from './ContractSheet';
import { DocumentRow } from './DocumentRow';

export function ContractAction({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('documents');
  const sheet = useDisclosure();
  return (
    <>
      <Button label={t('contract.action')} variant="tonal" size="small" grows onPress={sheet.open} />
      {sheet.isOpen && <ContractSheet student={student} onClose={sheet.close} />}
    </>
  );
}

export function StudentDocumentsTab({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('documents');
  const sheet = useDisclosure();
  const documents = useApiList('/documents', { query: { studentId: student.id } });
  return (
    <>
      <QueryView query={documents.query} skeleton={[2]}>
        {() =>
          documents.items.length > 0 ? (
            <RowGroup>
              {documents.items.map((item) => (
                <DocumentRow key={item.id} document={item} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon="documents"
              title={t('empty.documents.title')}
              message={t('empty.documents.studentMessage')}
              action={student.archivedAt ? undefined : { label: t('contract.title'), onPress: sheet.open }}
            />
          )
        }
      </QueryView>
      <LoadMoreButton list={documents} />
      {!student.anonymizedAt && <AttachDocumentButton student={student} />}
      {sheet.isOpen && <ContractSheet student={student} onClose={sheet.close} />}
    </>
  );
}
