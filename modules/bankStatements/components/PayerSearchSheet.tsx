import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { PayerRow, type PayerReference } from '@/modules/finance';

interface PayerSearchSheetProps {
  subtitle: string;
  onSelect(payer: PayerReference): void;
  onClose(): void;
}

export function PayerSearchSheet({ subtitle, onSelect, onClose }: PayerSearchSheetProps): ReactElement {
  const { t } = useTranslation(['bankStatements', 'finance']);
  const search = useSearch();
  const payers = useApiList('/payers', { query: { search: search.query } }, { keepsPreviousData: true });
  return (
    <SearchSheet
      title={t('match.payerTitle')}
      subtitle={subtitle}
      search={search}
      placeholder={t('finance:payer.searchPlaceholder')}
      list={payers}
      getKey={({ id }) => id}
      renderRow={(payer) => (
        <PayerRow payer={payer} onPress={() => onSelect({ id: payer.id, name: payer.name })} />
      )}
      empty={
        <EmptyState
          icon="wallet"
          title={t('finance:payer.emptyTitle')}
          message={t('finance:payer.emptyMessage')}
        />
      }
      onClose={onClose}
    />
  );
}
