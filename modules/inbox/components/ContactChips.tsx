import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { useFormatter } from '@/common/format/useFormatter';
import { getShortName, isPositiveAmount } from '@/modules/finance';
import { getRecordHref } from '../inboxLabels';

const MAX_STUDENT_CHIP_COUNT = 8;

function BalanceChip({ account }: { account: Schemas['PayerAccount'] }): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatMoney } = useFormatter();
  const { id, overdueAmountDue, unpaidAmount } = account;
  const openAccount = (): void => router.push(`/payers/${id}`);
  if (isPositiveAmount(overdueAmountDue)) {
    const label = t('balance.overdue', { amount: formatMoney(overdueAmountDue) });
    return <Chip label={label} icon="alert-circle-outline" color="error" onPress={openAccount} />;
  }
  const label = isPositiveAmount(unpaidAmount)
    ? t('balance.unpaid', { amount: formatMoney(unpaidAmount) })
    : t('balance.settled');
  return <Chip label={label} icon="wallet-outline" onPress={openAccount} />;
}

interface ContactChipsProps {
  conversation: Schemas['Conversation'];
  account: Schemas['PayerAccount'] | undefined;
}

/** What the contact owes, and their children or their own record. */
export function ContactChips({ conversation, account }: ContactChipsProps): ReactElement {
  const { t } = useTranslation(['inbox', 'leads']);
  const { students, leadStage } = conversation;
  const fullNames = students.map(({ fullName }) => fullName);
  // A relative who pays for nobody has no balance to show.
  const isPayer = account && (account.students.length > 0 || account.installments.length > 0);
  return (
    <ChipRow>
      {isPayer && <BalanceChip account={account} />}
      {students.slice(0, MAX_STUDENT_CHIP_COUNT).map(({ id, fullName }) => (
        <Chip
          key={id}
          label={getShortName(fullName, fullNames)}
          icon="person-outline"
          onPress={() => router.push(`/people/${id}`)}
        />
      ))}
      {students.length === 0 && (
        <Chip
          label={leadStage ? t('leadStage', { stage: t(`leads:stages.${leadStage}`) }) : t('openRecord')}
          icon={leadStage ? 'funnel-outline' : 'person-outline'}
          onPress={() => router.push(getRecordHref(conversation))}
        />
      )}
    </ChipRow>
  );
}
