import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { useMonths } from '@/common/hooks/useMonths';
import { usePermissions } from '@/common/session/usePermissions';
import { useTermsText } from '../useTermsText';

/** Opens a franchised unit's royalties. Its admin sees it only once it has terms. */
export function RoyaltiesRow({ unitId }: { unitId: string }): ReactElement | null {
  const { t } = useTranslation('royalties');
  const describeTerms = useTermsText();
  const { currentMonth } = useMonths();
  const canManage = usePermissions().hasPermission('royalties.manage');
  const royalties = useApiQuery('/units/{id}/royalties', { path: { id: unitId } }).data;
  const terms =
    royalties?.terms.find(({ startMonth }) => startMonth <= currentMonth) ?? royalties?.terms.at(-1);
  if (!terms && !canManage) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('title')}
        subtitle={royalties && (terms ? describeTerms(terms, royalties.currency) : t('empty.title'))}
        lineCount={3}
        leading={<IconTile icon="receipt-outline" />}
        onPress={() => router.push(`/units/${unitId}/royalties`)}
      />
    </RowGroup>
  );
}
