import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { formatEmail, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { openInUnit } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';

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
  const { formatMoney, formatPhone } = useFormatter();
  const { audience } = useSession();
  const openUrl = useOpenUrl();
  const { contactPhone, contactEmail, guardianName, currency } = student;
  const studentHref = `/people/${student.studentId}?tab=finance`;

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
        contactPhone !== null && {
          label: t('delinquency.call'),
          description: joinDetails(formatPhone(contactPhone), guardianName),
          icon: 'call-outline',
          onPress: () => openUrl(`tel:${contactPhone}`),
        },
        contactPhone !== null && {
          label: t('delinquency.openWhatsApp'),
          icon: 'logo-whatsapp',
          onPress: () => openUrl(createWhatsAppUrl(contactPhone)),
        },
        contactEmail !== null && {
          label: t('delinquency.email'),
          description: formatEmail(contactEmail),
          icon: 'mail-outline',
          onPress: () => openUrl(`mailto:${contactEmail}`),
        },
        {
          label: t('delinquency.openStudent'),
          icon: 'person-outline',
          onPress: () =>
            audience === 'network' ? openInUnit(student.unitId, studentHref) : router.push(studentHref),
        },
      ]}
      onClose={onClose}
    />
  );
}
