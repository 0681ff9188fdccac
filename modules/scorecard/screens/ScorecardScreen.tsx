import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useMonths } from '@/common/hooks/useMonths';
import { useSession } from '@/common/session/useSession';
import { RoyaltiesRow } from '@/modules/royalties';
import { HistorySection } from '../components/HistorySection';
import { MonthButton } from '../components/MonthButton';
import { RateCard } from '../components/RateCard';
import { TargetsSheet } from '../components/TargetsSheet';
import { openRecords, rateNames, useMetricText, useScorecardScope, type ScorecardScope } from '../metrics';

interface ScorecardContentProps {
  scope: ScorecardScope;
  scorecard: Schemas['UnitScorecard'];
}

function ScorecardContent({ scope, scorecard: { metrics, history } }: ScorecardContentProps): ReactElement {
  const { t } = useTranslation(['scorecard', 'enrolmentChanges']);
  const { audience, unit } = useSession();
  const describeMetric = useMetricText();
  const reasonTexts = metrics.leavingReasons.map(({ reason, count }) => {
    const label = reason ? t(`enrolmentChanges:reasons.${reason}`) : t('noReason');
    return `${label}: ${count}`;
  });
  const isInUnit = audience !== 'network';

  return (
    <>
      {metrics.uninvoicedCount > 0 && (
        <Notice
          tone="warning"
          message={t('uninvoiced', { count: metrics.uninvoicedCount })}
          action={{ label: t('review'), onPress: () => openRecords(scope, 'uninvoiced') }}
        />
      )}
      {rateNames.map((name) => (
        <RateCard
          key={name}
          metric={describeMetric(metrics, name)}
          onPress={() => openRecords(scope, name)}
        />
      ))}
      <RowGroup>
        <ListRow
          title={t('left', { count: metrics.leftCount })}
          subtitle={joinDetails(...reasonTexts)}
          lineCount={4}
          leading={<IconTile icon="exit-outline" tone={metrics.leftCount > 0 ? 'warning' : 'neutral'} />}
          onPress={() => openRecords(scope, 'left')}
        />
        {isInUnit && (
          <ListRow
            title={t('margins.title')}
            subtitle={t('margins.summary')}
            lineCount={2}
            leading={<IconTile icon="cash-outline" tone="success" />}
            onPress={() => router.push(`/scorecard/margins?month=${scope.month}`)}
          />
        )}
      </RowGroup>
      {isInUnit && unit.parentUnitId !== null && <RoyaltiesRow unitId={unit.id} />}
      <HistorySection history={history} />
    </>
  );
}

export function ScorecardScreen(): ReactElement {
  const { t } = useTranslation('scorecard');
  const { audience } = useSession();
  const { formatMonth } = useMonths();
  const scope = useScorecardScope();
  const query = useApiQuery('/reports/scorecard', { query: scope });
  const targetsSheet = useDisclosure();

  return (
    <ScrollScreen
      title={t('title')}
      subtitle={joinDetails(audience === 'network' && query.data?.unitName, formatMonth(scope.month))}
      actions={
        <>
          {query.data?.canSetTargets && (
            <IconButton icon="flag-outline" label={t('targets.title')} onPress={targetsSheet.open} />
          )}
          <MonthButton month={scope.month} onChange={(month) => router.setParams({ month })} />
        </>
      }
    >
      <QueryView query={query} skeleton={['card', 'card', 'card', 'chart']}>
        {(scorecard) => <ScorecardContent scope={scope} scorecard={scorecard} />}
      </QueryView>
      {targetsSheet.isOpen && query.data && (
        <TargetsSheet unitId={scope.unitId} subtitle={query.data.unitName} onClose={targetsSheet.close} />
      )}
    </ScrollScreen>
  );
}
