import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { countDaysBetween, toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { RemindButton } from '@/modules/documents';

type Overview = Schemas['StudentOverview'];

function AmountDueRow({ amount, oldestDueDate, payerId }: NonNullable<Overview['amountDue']>): ReactElement {
  const { t } = useTranslation('people');
  const { formatMoney, getToday } = useFormatter();
  const overdueDayCount = countDaysBetween(oldestDueDate, getToday());
  const isOverdue = overdueDayCount > 0;
  return (
    <ListRow
      title={formatMoney(amount)}
      isTitleAmount
      subtitle={isOverdue ? t('overview.overdue', { count: overdueDayCount }) : t('overview.dueToday')}
      lineCount={2}
      leading={<IconTile icon="alert-circle-outline" tone={isOverdue ? 'error' : 'warning'} />}
      action={
        <Button
          label={t('overview.takePayment')}
          size="small"
          needsConnection
          onPress={() => router.push(`/payers/${payerId}`)}
        />
      }
      onPress={() => router.setParams({ tab: 'finance' })}
    />
  );
}

function ContractRow({ contract }: { contract: Schemas['Document'] }): ReactElement {
  const { t } = useTranslation('people');
  const { formatDate } = useFormatter();
  return (
    <ListRow
      title={t('overview.contractNotAccepted')}
      subtitle={joinDetails(
        contract.className,
        formatDate(toCalendarDate(new Date(contract.createdAt)), 'short'),
      )}
      lineCount={2}
      leading={<IconTile icon="document-text-outline" tone="warning" />}
      action={<RemindButton document={contract} />}
      onPress={() => router.push(`/documents/${contract.id}`)}
    />
  );
}

/** What needs doing for the student, each with its action. */
export function PendingActions({ overview }: { overview: Overview }): ReactElement | null {
  const { amountDue, unacceptedContracts } = overview;
  if (!amountDue && unacceptedContracts.length === 0) return null;
  return (
    <RowGroup>
      {amountDue && <AmountDueRow {...amountDue} />}
      {unacceptedContracts.map((contract) => (
        <ContractRow key={contract.id} contract={contract} />
      ))}
    </RowGroup>
  );
}
