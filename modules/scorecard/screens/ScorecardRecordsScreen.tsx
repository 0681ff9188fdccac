import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { RowValue } from '@/common/components/lists/RowValue';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useMonths } from '@/common/hooks/useMonths';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { useScorecardScope, type MetricName } from '../metrics';

interface RecordProps {
  metric: MetricName;
  record: Schemas['ScorecardRecord'];
}

function RecordOutcome({ metric, record: { count, total, reason } }: RecordProps): ReactElement {
  const { t } = useTranslation(['scorecard', 'enrolmentChanges']);
  const { formatPercent } = useFormatter();
  switch (metric) {
    case 'renewal':
    case 'conversion':
      return (
        <Badge
          label={t(`metrics.${metric}.${count ? 'met' : 'unmet'}`)}
          tone={count ? 'success' : 'neutral'}
        />
      );
    case 'left':
      return <Badge label={reason ? t(`enrolmentChanges:reasons.${reason}`) : t('noReason')} />;
    case 'seats':
      return <RowValue value={formatPercent((100 * count) / total)} />;
    default:
      return <Badge label={t(`metrics.${metric}.label`)} tone={metric === 'overdue' ? 'error' : 'warning'} />;
  }
}

function RecordRow({ metric, record, onPress }: RecordProps & { onPress(): void }): ReactElement {
  const { t } = useTranslation('scorecard');
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { name, className, date, count, total } = record;
  const detail =
    metric === 'seats'
      ? t('metrics.seats.detail', { part: count, total })
      : date && t(`metrics.${metric}.date`, { date: formatDate(date, 'short') });
  return (
    <ListRow
      title={name}
      subtitle={[className, detail].filter(Boolean).join('\n')}
      lineCount={3}
      leading={
        !isNarrow && (metric === 'seats' ? <IconTile icon="people-outline" /> : <Avatar name={name} />)
      }
      trailing={<RecordOutcome metric={metric} record={record} />}
      onPress={onPress}
    />
  );
}

export function ScorecardRecordsScreen(): ReactElement {
  const { t } = useTranslation('scorecard');
  const { formatMonth } = useMonths();
  const openRecord = useOpenRecord();
  const scope = useScorecardScope();
  const { metric = 'renewal' } = useLocalSearchParams<{ metric?: MetricName }>();
  const records = useApiList('/reports/scorecard/records', { query: { ...scope, metric } });
  const definition = t(`metrics.${metric}.definition`);

  return (
    <Screen title={t(`metrics.${metric}.title`)} subtitle={formatMonth(scope.month)}>
      <PagedList
        list={records}
        getKey={(record) => record.key}
        header={
          records.items.length > 0 && (
            <Text variant="secondary" color="secondaryText">
              {definition}
            </Text>
          )
        }
        renderRow={(record) => (
          <RecordRow
            metric={metric}
            record={record}
            onPress={() => openRecord({ ...record, unitId: scope.unitId })}
          />
        )}
        empty={<EmptyState icon="speedometer" title={t('noRecords')} message={definition} />}
      />
    </Screen>
  );
}
