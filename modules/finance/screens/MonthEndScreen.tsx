import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { ActionCard } from '@/common/components/layout/ActionCard';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { LockCard } from '../components/monthEnd/LockCard';
import { AmountCard } from '../components/payments/AmountCard';
import { PeriodPicker } from '../components/PeriodPicker';
import { getMonthPeriod, type Period } from '../period';

function PeriodResult({ report }: { report: Schemas['FinanceReport'] }): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatMoney } = useFormatter();
  const { currency } = useSession().unit;
  const { revenue = '0', expenses = '0', net = '0' } = report.currencies[0] ?? {};
  return (
    <AmountCard
      label={t('net')}
      amount={net}
      currency={currency}
      caption={t('netParts', { revenue: formatMoney(revenue), expenses: formatMoney(expenses) })}
    />
  );
}

function WorkbookCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { shareDownload, isSharing } = useShareDownload();
  const fileName = `${t('workbook.title')} ${period.from} ${period.to}.xlsx`;
  return (
    <ActionCard icon="grid-outline" title={t('workbook.title')} message={t('workbook.message')}>
      <Button
        label={t('workbook.share')}
        icon="share-outline"
        isLoading={isSharing}
        needsConnection
        onPress={() => shareDownload('/reports/ledger/xlsx', { query: period }, fileName)}
      />
    </ActionCard>
  );
}

export function MonthEndScreen(): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { getToday } = useFormatter();
  const { unit } = useSession();
  const [period, setPeriod] = useState(() => getMonthPeriod(getToday(), -1));
  const reportQuery = useApiQuery('/reports/finance', { query: { ...period, unitId: unit.id } });
  const settingsQuery = useApiQuery('/settings', {});
  return (
    <ScrollScreen
      title={t('title')}
      isReadOnlyOffline
      toolbar={<PeriodPicker period={period} onChange={setPeriod} />}
    >
      <QueryView query={reportQuery} skeleton={['card', 'chart', 'chart']}>
        {(report) => (
          <>
            <PeriodResult report={report} />
            <WorkbookCard period={period} />
            <QueryView query={settingsQuery} skeleton={['chart']}>
              {({ lockedThrough }) => <LockCard period={period} lockedThrough={lockedThrough} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
