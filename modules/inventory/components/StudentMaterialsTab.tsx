import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { HeldMaterialRow } from './HeldMaterialRow';
import { IssueMaterialsSheet } from './IssueMaterialsButton';
import { MaterialHistory } from './MaterialHistory';

export function StudentMaterialsTab({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('inventory');
  const path = { id: student.id };
  const materials = useApiList('/students/{id}/materials', { path });
  const history = useApiList('/students/{id}/material-transactions', { path, query: { limit: 10 } });
  const issueSheet = useDisclosure();

  const emptyState = (
    <EmptyState
      icon="library"
      title={t('student.emptyTitle')}
      message={t('student.emptyMessage')}
      action={
        student.archivedAt
          ? undefined
          : { label: t('issue.title'), needsConnection: true, onPress: issueSheet.open }
      }
    />
  );

  return (
    <>
      <QueryView query={materials.query} skeleton={[3]}>
        {() =>
          materials.items.length === 0 ? (
            emptyState
          ) : (
            <RowGroup>
              {materials.items.map((material) => (
                <HeldMaterialRow
                  key={material.id}
                  material={material}
                  onPress={() => router.push(`/materials/${material.id}`)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <LoadMoreButton list={materials} />
      {history.items.length > 0 && (
        <Section title={t('history.title')}>
          <MaterialHistory history={history} owner="person" />
        </Section>
      )}
      {issueSheet.isOpen && <IssueMaterialsSheet student={student} onClose={issueSheet.close} />}
    </>
  );
}
