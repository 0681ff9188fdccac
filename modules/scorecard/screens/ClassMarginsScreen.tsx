import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Text } from '@/common/components/content/Text';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { RowValue } from '@/common/components/lists/RowValue';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { useMonths } from '@/common/hooks/useMonths';
import { AmountCard } from '@/modules/finance';
import { MonthButton } from '../components/MonthButton';
import { useScorecardScope } from '../metrics';

export function ClassMarginsScreen(): ReactElement {
  const { t } = useTranslation('scorecard');
  const { formatMoney } = useFormatter();
  const { formatMonth } = useMonths();
  const { month } = useScorecardScope();
  const margins = useApiList('/reports/class-margins', { query: { month } });
  const page = margins.items.length > 0 ? margins.firstPage : undefined;

  const describeAmounts = ({
    tuitionAmount,
    payAmount,
  }: {
    tuitionAmount: string;
    payAmount: string;
  }): string => t('margins.amounts', { tuition: formatMoney(tuitionAmount), pay: formatMoney(payAmount) });

  const header = page && (
    <>
      <AmountCard
        label={t('margins.summary')}
        amount={page.totals.margin}
        currency={page.currency}
        caption={describeAmounts(page.totals)}
      />
      <Text variant="secondary" color="secondaryText">
        {t('margins.definition')}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('margins.title')}
      subtitle={formatMonth(month)}
      actions={
        <MonthButton month={month} onChange={(selectedMonth) => router.setParams({ month: selectedMonth })} />
      }
    >
      <PagedList
        list={margins}
        getKey={(row) => row.classId}
        header={header}
        headerSkeleton={['card']}
        renderRow={(row) => (
          <ListRow
            title={row.className}
            subtitle={describeAmounts(row)}
            footnote={
              row.unratedLessonCount > 0 ? t('margins.unrated', { count: row.unratedLessonCount }) : null
            }
            footnoteColor="warning"
            lineCount={4}
            trailing={
              <RowValue
                value={formatMoney(row.margin)}
                color={row.margin.startsWith('-') ? 'error' : 'text'}
              />
            }
            onPress={() => router.push(`/classes/${row.classId}`)}
          />
        )}
        empty={<EmptyState icon="cash" title={t('margins.empty')} message={t('margins.definition')} />}
      />
    </Screen>
  );
}
