import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { StatTile } from '@/common/components/content/StatTile';
import { Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { CurrencyChips, findCurrencyTotals } from '@/modules/reports';
import { RevenueCard } from './RevenueCard';
import { UnitRanking } from './UnitRanking';

/** The four cards, and across the network the ranking of units. */
export function Indicators({ dashboard }: { dashboard: Schemas['Dashboard'] }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { formatDate, formatMoney, formatNumber, formatPercent } = useFormatter();
  const isNetwork = useSession().audience === 'network';
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const metrics = findCurrencyTotals(dashboard.currencies, selectedCurrency);
  if (!metrics) return null;
  const { currency, overdueAmount, overdueStudentCount } = metrics;

  function openReport(report: string, period = ''): void {
    const pathname = isNetwork ? '/reports' : '/unit-reports';
    router.navigate({ pathname, params: { report, period, currency, unitId: '', classId: '' } });
  }

  return (
    <>
      <CurrencyChips currencies={dashboard.currencies} value={currency} onChange={setSelectedCurrency} />
      <RevenueCard metrics={metrics} today={dashboard.today} onPress={() => openReport('finance')} />
      <Row gap="sm" align="stretch" wraps>
        <StatTile
          label={t('overdue.title')}
          value={formatMoney(overdueAmount, { currency, isCompact: true })}
          valueColor={overdueStudentCount > 0 ? 'error' : undefined}
          caption={
            overdueStudentCount > 0 ? t('studentCount', { count: overdueStudentCount }) : t('overdue.none')
          }
          onPress={() => (isNetwork ? openReport('delinquency') : router.push('/delinquency'))}
        />
        <StatTile
          label={t('students.title')}
          value={formatNumber(dashboard.activeStudentCount)}
          caption={
            dashboard.newStudentCount > 0
              ? t('students.new', {
                  number: formatNumber(dashboard.newStudentCount),
                  month: formatDate(dashboard.today, 'shortMonth'),
                })
              : t('students.active')
          }
          onPress={() => router.navigate(isNetwork ? '/units' : '/people')}
        />
        <StatTile
          label={t('attendance.title')}
          value={formatPercent(dashboard.attendancePct)}
          caption={t('attendance.period')}
          onPress={() => openReport('attendance', 'last30Days')}
        />
      </Row>
      {isNetwork && dashboard.units.length > 0 && <UnitRanking units={dashboard.units} currency={currency} />}
    </>
  );
}
