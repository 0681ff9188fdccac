import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/common/components/sheets/ActionSheet';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { formatEmail, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

interface Contact {
  phone: string | null;
  email: string | null;
  /** Who answers the phone, when that is not the sheet's subject. */
  contactName: string | null;
}

/** The entries of an ActionSheet that reach a payer. */
export function useContactActions({ phone, email, contactName }: Contact): (SheetAction | false)[] {
  const { t } = useTranslation('finance');
  const { formatPhone } = useFormatter();
  const openUrl = useOpenUrl();
  return [
    phone !== null && {
      label: t('delinquency.call'),
      description: joinDetails(formatPhone(phone), contactName),
      icon: 'call-outline',
      onPress: () => openUrl(`tel:${phone}`),
    },
    phone !== null && {
      label: t('delinquency.openWhatsApp'),
      icon: 'logo-whatsapp',
      onPress: () => openUrl(createWhatsAppUrl(phone)),
    },
    email !== null && {
      label: t('delinquency.email'),
      description: formatEmail(email),
      icon: 'mail-outline',
      onPress: () => openUrl(`mailto:${email}`),
    },
  ];
}
