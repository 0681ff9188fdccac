import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { useSearch } from '@/common/hooks/useSearch';

interface TransferTargetSheetProps {
  sourceUnit: { id: string; currency: string };
  onSelect(unit: Schemas['UnitSummary']): void;
  onClose(): void;
}

export function TransferTargetSheet({
  sourceUnit,
  onSelect,
  onClose,
}: TransferTargetSheetProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const search = useSearch();
  const units = useApiList('/units', { query: { search: search.query } }, { keepsPreviousData: true });
  return (
    <SearchSheet
      title={t('credit.toUnit')}
      onClose={onClose}
      search={search}
      placeholder={t('search', { ns: 'common' })}
      list={{ ...units, items: units.items.filter((unit) => unit.id !== sourceUnit.id) }}
      getKey={(unit) => unit.id}
      renderRow={(unit) => (
        <ListRow
          title={unit.name}
          subtitle={
            unit.currency === sourceUnit.currency
              ? t('credit.balanceAfter', {
                  amount: formatMoney(unit.creditBalance, { currency: unit.currency }),
                })
              : t('credit.otherCurrency', { code: unit.currency })
          }
          leading={<IconTile icon="business-outline" />}
          disabled={unit.currency !== sourceUnit.currency}
          onPress={() => onSelect(unit)}
        />
      )}
      empty={
        <EmptyState icon="business" title={t('credit.noUnitsTitle')} message={t('credit.noUnitsMessage')} />
      }
    />
  );
}
