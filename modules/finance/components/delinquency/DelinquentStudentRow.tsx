import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowMenuButton } from '@/common/components/controls/IconButton';
import { ListRow } from '@/common/components/lists/ListRow';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';
import { isPositiveAmount } from '../../invoiceLabels';
import { RowAmount } from '../RowAmount';

interface DelinquentStudentRowProps {
  student: Schemas['DelinquentStudent'];
  onPress(): void;
  onMenuPress(): void;
}

export function DelinquentStudentRow({
  student,
  onPress,
  onMenuPress,
}: DelinquentStudentRowProps): ReactElement {
  const { t } = useTranslation(['finance', 'checkout']);
  const { formatMoney, formatPhone } = useFormatter();
  const { audience } = useSession();
  const isNarrow = useIsNarrowScreen();
  const { currency, lateFee, contactPhone, guardianName } = student;
  const isCompanyDebt = student.payerKind === 'company';
  const status = joinDetails(
    t('daysOverdue', { count: student.daysOverdue }),
    audience === 'network' && student.unitName,
  );
  const contact = joinDetails(
    contactPhone ? formatPhone(contactPhone) : (student.contactEmail ?? t('delinquency.noContact')),
    guardianName && getFirstName(guardianName),
  );
  const feeCaption = isPositiveAmount(lateFee)
    ? t('plusFee', { amount: formatMoney(lateFee, { currency }) })
    : undefined;

  // A narrow row leaves the contact to its menu, and the fee to the payment sheet.
  const subtitleLines = [isCompanyDebt && student.studentName, status, !isNarrow && contact];
  return (
    <ListRow
      title={isCompanyDebt ? student.payerName : student.studentName}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      footnote={joinDetails(
        student.hasOpenNotice && t('checkout:pending.transferLabel'),
        student.hasUnconfirmedCharge && t('checkout:pending.chargeLabel'),
      )}
      footnoteColor="warning"
      lineCount={4}
      trailing={
        <RowAmount
          amount={student.overdueAmount}
          currency={currency}
          color="error"
          caption={isNarrow ? undefined : feeCaption}
        />
      }
      action={
        <RowMenuButton
          label={t('delinquency.actionsFor', { name: student.studentName })}
          onPress={onMenuPress}
        />
      }
      onPress={onPress}
    />
  );
}
