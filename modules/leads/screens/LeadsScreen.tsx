import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Fab } from '@/common/components/controls/Fab';
import { IconButton } from '@/common/components/controls/IconButton';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { hasContent, QueryView, RefreshFailureNotice } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { spacing } from '@/common/theme';
import { LeadBoard } from '../components/LeadBoard';
import { getLeadCount, leadStages, type LeadStage } from '../leadStages';

function sumLeadCounts(counts: Schemas['LeadCounts'] | undefined, stages: LeadStage[]): number {
  return stages.reduce((total, stage) => total + getLeadCount(counts, stage), 0);
}

export function LeadsScreen(): ReactElement {
  const { t } = useTranslation(['leads', 'common', 'enrolmentPage']);
  const search = useSearch();
  const searchBar = useDisclosure();
  const countsQuery = useApiQuery(
    '/leads/counts',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  const counts = countsQuery.data;
  const hasLeads = hasContent(countsQuery) && sumLeadCounts(counts, leadStages) > 0;
  const openForm = (): void => router.push('/leads/new');

  function closeSearch(): void {
    search.setText('');
    searchBar.close();
  }

  const summary = joinDetails(
    t('board.openCount', { count: sumLeadCounts(counts, ['new', 'contacted', 'trial', 'proposal']) }),
    typeof counts?.wonThisMonthPct === 'number' &&
      t('board.wonThisMonth', { percent: counts.wonThisMonthPct }),
  );
  const emptyState = search.query ? (
    <NoMatchState onClear={closeSearch} />
  ) : (
    <EmptyState
      icon="chatbubbles"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), onPress: openForm }}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={hasLeads ? summary : undefined}
      actions={
        searchBar.isOpen ? (
          <IconButton icon="close" label={t('board.closeSearch')} onPress={closeSearch} />
        ) : (
          <>
            <IconButton
              icon="qr-code-outline"
              label={t('enrolmentPage:title')}
              onPress={() => router.push('/settings/enrolment-page')}
            />
            <IconButton icon="search-outline" label={t('common:search')} onPress={searchBar.open} />
          </>
        )
      }
      toolbar={
        searchBar.isOpen && (
          <SearchField
            value={search.text}
            onChange={search.setText}
            placeholder={t('board.searchPlaceholder')}
            autoFocus
          />
        )
      }
    >
      {counts && hasLeads ? (
        <>
          <View style={styles.notice}>
            <RefreshFailureNotice query={countsQuery} />
          </View>
          <LeadBoard counts={counts} search={search.query} />
          <Fab label={t('lead')} accessibilityLabel={t('add')} onPress={openForm} />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
          <QueryView query={countsQuery} skeleton={['tiles', 'card', 'card', 'card']}>
            {() => emptyState}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.xl },
  state: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
