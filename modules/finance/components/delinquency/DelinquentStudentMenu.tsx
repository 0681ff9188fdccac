import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useOpenUnitScreen } from '@/common/hooks/useOpenRecord';
import { useContactActions } from '../../hooks/useContactActions';

interface DelinquentStudentMenuProps {
  student: Schemas['DelinquentStudent'];
  onRecordPayment(): void;
  onSendReminder(): void;
  onClose(): void;
}

export function DelinquentStudentMenu({
  student,
  onRecordPayment,
  onSendReminder,
  onClose,
}: DelinquentStudentMenuProps): ReactElement {
  const { t } = useTranslation(['finance', 'reminders']);
  const { formatMoney } = useFormatter();
  const openUnitScreen = useOpenUnitScreen();
  const { unitId, contactPhone: phone, contactEmail: email, guardianName, currency } = student;
  const contactActions = useContactActions({ phone, email, contactName: guardianName });

  return (
    <ActionSheet
      title={student.studentName}
      subtitle={joinDetails(
        formatMoney(student.amountDue, { currency }),
        t('installment.count', { count: student.installmentIds.length }),
      )}
      actions={[
        { label: t('payment.record'), icon: 'cash-outline', needsConnection: true, onPress: onRecordPayment },
        {
          label: t('reminders:send.action'),
          icon: 'alarm-outline',
          needsConnection: true,
          onPress: onSendReminder,
        },
        ...contactActions,
        {
          label: t('payer.openAccount'),
          description: student.payerName,
          icon: 'wallet-outline',
          onPress: () => openUnitScreen(unitId, `/payers/${student.payerId}`),
        },
        {
          label: t('delinquency.openStudent'),
          icon: 'person-outline',
          onPress: () => openUnitScreen(unitId, `/people/${student.studentId}?tab=finance`),
        },
      ]}
      onClose={onClose}
    />
  );
}
