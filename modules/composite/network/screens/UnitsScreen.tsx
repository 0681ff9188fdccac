import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Fab } from '@/common/components/controls/Fab';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { hasContent, QueryFallback, RefreshFailureNotice } from '@/common/feedback/QueryView';
import { addMonths, useMonths } from '@/common/hooks/useMonths';
import { MonthButton } from '@/modules/scorecard';
import { NetworkList } from '../components/NetworkList';
import { NetworkMenu } from '../components/NetworkMenu';

const openForm = (): void => router.push('/units/new');

/** Opens on the last month that has ended. */
export function UnitsScreen(): ReactElement {
  const { t } = useTranslation(['units', 'navigation']);
  const { currentMonth, formatMonth } = useMonths();
  const [month, setMonth] = useState(() => addMonths(currentMonth, -1));
  const input = { query: { month } };
  const scorecard = useApiQuery('/reports/network-scorecard', input, { keepsPreviousData: true });
  const royalties = useApiQuery('/royalty-statements', input, { keepsPreviousData: true });
  const screenProps = {
    title: t('navigation:units'),
    subtitle: formatMonth(month),
    actions: (
      <>
        <MonthButton month={month} onChange={setMonth} />
        <NetworkMenu month={month} />
      </>
    ),
  };

  if (!hasContent(scorecard) || !hasContent(royalties)) {
    return (
      <ScrollScreen {...screenProps}>
        <QueryFallback
          query={hasContent(scorecard) ? royalties : scorecard}
          skeleton={['card', 'card', 'card']}
        />
      </ScrollScreen>
    );
  }
  if (scorecard.data.units.length === 0) {
    return (
      <ScrollScreen title={screenProps.title}>
        <EmptyState
          icon="business"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: openForm }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen {...screenProps}>
      <NetworkList
        scorecard={scorecard.data}
        royalties={royalties.data}
        notice={<RefreshFailureNotice query={scorecard.error ? scorecard : royalties} />}
      />
      <Fab label={t('unit')} accessibilityLabel={t('add')} onPress={openForm} />
    </Screen>
  );
}
