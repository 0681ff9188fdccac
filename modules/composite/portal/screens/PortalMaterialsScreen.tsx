import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { MaterialRow } from '@/modules/classMaterials';
import { HomeworkSection } from '@/modules/homework';
import { HeldMaterialRow } from '@/modules/inventory';
import { PortalScreen } from '../components/PortalScreen';

const CLASS_MATERIAL_COUNT = 10;

function StudentMaterials({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation(['inventory', 'classMaterials']);
  const materials = useApiList('/students/{id}/materials', { path: { id: studentId } });
  const classMaterials = useApiList('/class-materials', {
    query: { studentId, limit: CLASS_MATERIAL_COUNT },
  });
  const reservedMaterials = materials.items.filter((material) => material.status === 'reserved');
  const heldMaterials = materials.items.filter((material) => material.status === 'withdrawn');

  function renderRow(material: Schemas['Material']): ReactElement {
    const { id, textbookUrl, pdfKey, invoice } = material;
    const openTextbook =
      textbookUrl || pdfKey
        ? () => router.navigate({ pathname: '/textbook', params: { materialId: id } })
        : undefined;
    const openInvoice = invoice ? () => router.push(`/invoices/${invoice.id}`) : undefined;
    return <HeldMaterialRow key={id} material={material} onPress={openTextbook ?? openInvoice} />;
  }

  return (
    <QueryView query={materials.query} skeleton={[3]}>
      {() => (
        <>
          {materials.items.length + classMaterials.items.length === 0 && (
            <EmptyState icon="library" title={t('emptyTitle')} message={t('portal.emptyMessage')} />
          )}
          {reservedMaterials.length > 0 && (
            <Section title={t('portal.reserved')}>
              <Notice icon="storefront-outline" message={t('portal.reservedHint')} />
              <RowGroup>{reservedMaterials.map(renderRow)}</RowGroup>
            </Section>
          )}
          {heldMaterials.length > 0 && (
            <Section title={t('portal.held')}>
              <RowGroup>{heldMaterials.map(renderRow)}</RowGroup>
            </Section>
          )}
          <LoadMoreButton list={materials} />
          {classMaterials.items.length > 0 && (
            <Section title={t('classMaterials:title')}>
              <RowGroup>
                {classMaterials.items.map((material) => (
                  <MaterialRow key={material.id} material={material} detail={material.className} />
                ))}
              </RowGroup>
              <LoadMoreButton list={classMaterials} />
            </Section>
          )}
          <HomeworkSection filter={{ studentId }} />
        </>
      )}
    </QueryView>
  );
}

export function PortalMaterialsScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <PortalScreen title={t('materials')}>
      {(student) => <StudentMaterials studentId={student.id} />}
    </PortalScreen>
  );
}
