import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { addCalendarMonths } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { Panel } from '../Panel';
import { PeriodStepper } from '../PeriodStepper';

interface MonthlyReportSheetProps {
  company: Schemas['Payer'];
  onClose(): void;
}

export function MonthlyReportSheet({ company, onClose }: MonthlyReportSheetProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate, getToday } = useFormatter();
  const { shareDownload } = useShareDownload();
  const [date, setDate] = useState(getToday);

  function shareReport(): void {
    const month = date.slice(0, 7);
    shareDownload(
      '/payers/{id}/monthly-report',
      { path: { id: company.id }, query: { month } },
      `${company.name} ${month}.pdf`,
    );
  }

  return (
    <Sheet
      title={t('company.monthlyReport')}
      subtitle={company.name}
      onClose={onClose}
      footer={
        <Button
          label={t('company.shareReport')}
          icon="share-outline"
          needsConnection
          onPress={() => closeSheetThen(onClose, shareReport)}
        />
      }
    >
      <Panel isPadded>
        <PeriodStepper
          previousLabel={t('expenses.previousMonth')}
          nextLabel={t('expenses.nextMonth')}
          onStep={(monthCount) => setDate(addCalendarMonths(date, monthCount))}
        >
          <Text variant="row">{formatDate(date, 'month')}</Text>
        </PeriodStepper>
      </Panel>
      <Notice message={t('company.monthlyReportScope')} />
    </Sheet>
  );
}
