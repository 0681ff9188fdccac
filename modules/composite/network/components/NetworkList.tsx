import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { SearchField } from '@/common/components/controls/SearchField';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Column } from '@/common/components/layout/Layout';
import { VirtualList } from '@/common/components/lists/VirtualList';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { toSearchText } from '@/common/format/text';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePullToRefresh } from '@/common/hooks/usePullToRefresh';
import { spacing } from '@/common/theme';
import { IssueAllSheet } from '@/modules/royalties';
import { networkViews, sortUnits, type NetworkView } from '../networkViews';
import { NetworkSummary } from './NetworkSummary';
import { UnitCard } from './UnitCard';

// Lets the last card scroll clear of the Fab.
const BOTTOM_CLEARANCE = 88;

interface NetworkListProps {
  scorecard: Schemas['NetworkScorecard'];
  royalties: Schemas['NetworkRoyalties'];
  notice: ReactNode;
}

export function NetworkList({ scorecard, royalties, notice }: NetworkListProps): ReactElement {
  const { t } = useTranslation(['scorecard', 'royalties', 'units']);
  const refreshProps = usePullToRefresh();
  const issueSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [selectedView, setSelectedView] = useState<NetworkView>('royalties');

  // A network that charges no royalties in the month has no such view.
  const views = networkViews.filter((name) => name !== 'royalties' || royalties.statements.length > 0);
  const view = views.includes(selectedView) ? selectedView : 'retention';
  const statementByUnitId = new Map(royalties.statements.map((statement) => [statement.unitId, statement]));
  const units = scorecard.units
    .filter(({ name }) => toSearchText(name).includes(toSearchText(searchText.trim())))
    .map((unit) => ({ ...unit, statement: statementByUnitId.get(unit.id) }));
  const issuableCount = royalties.currencies.reduce((sum, totals) => sum + totals.issuableCount, 0);

  const header = (
    <Column style={styles.item}>
      {notice}
      <NetworkSummary view={view} metrics={scorecard.metrics} currencies={royalties.currencies} />
      <SegmentedControl
        options={views.map((value) => ({ value, label: t(`network.views.${value}`) }))}
        value={view}
        onChange={setSelectedView}
      />
      {view === 'royalties' && issuableCount > 0 && (
        <Notice
          message={t('royalties:issueAll.ready', { count: issuableCount })}
          action={{ label: t('royalties:issueAll.action'), onPress: issueSheet.open }}
        />
      )}
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('units:searchPlaceholder')} />
    </Column>
  );

  return (
    <>
      <VirtualList
        data={sortUnits(units, view)}
        keyExtractor={(unit) => unit.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <UnitCard unit={item} month={scorecard.month} view={view} />
          </View>
        )}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatchState onClear={() => setSearchText('')} />}
        {...refreshProps}
      />
      {issueSheet.isOpen && <IssueAllSheet royalties={royalties} onClose={issueSheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: BOTTOM_CLEARANCE },
  item: { paddingBottom: spacing.md },
});
