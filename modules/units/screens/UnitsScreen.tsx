import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiList } from '@/common/api/useApiList';
import { Fab } from '@/common/components/Fab';
import { IconTile } from '@/common/components/IconTile';
import { Column } from '@/common/components/Layout';
import { ListRow } from '@/common/components/ListRow';
import { PagedList } from '@/common/components/PagedList';
import { Screen } from '@/common/components/Screen';
import { SearchField } from '@/common/components/SearchField';
import { Text } from '@/common/components/Text';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { useSearch } from '@/common/hooks/useSearch';

const openForm = (): void => router.push('/units/new');

function UnitRow({ unit }: { unit: Schemas['UnitSummary'] }): ReactElement {
  const { t } = useTranslation('units');
  const { formatMoney } = useFormatter();
  const { creditBalance, currency } = unit;
  return (
    <ListRow
      title={unit.name}
      subtitle={t('studentCount', { count: unit.activeStudentCount })}
      leading={<IconTile icon="business-outline" />}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text variant="row" color={creditBalance.startsWith('-') ? 'error' : 'text'} isTabular>
            {formatMoney(creditBalance, { currency })}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {t('credit')}
          </Text>
        </Column>
      }
      onPress={() => router.push(`/units/${unit.id}`)}
    />
  );
}

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation(['units', 'navigation']);
  const search = useSearch();
  const units = useApiList('/units', { query: { search: search.query } }, { keepsPreviousData: true });

  const emptyState = search.query ? (
    <NoMatchState onClear={() => search.setText('')} />
  ) : (
    <EmptyState
      icon="business"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), onPress: openForm }}
    />
  );

  return (
    <Screen
      title={t('navigation:units')}
      toolbar={
        <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
      }
    >
      <PagedList
        list={units}
        getKey={(unit) => unit.id}
        renderRow={(unit) => <UnitRow unit={unit} />}
        empty={emptyState}
      />
      {units.items.length > 0 && <Fab label={t('unit')} accessibilityLabel={t('add')} onPress={openForm} />}
    </Screen>
  );
}
