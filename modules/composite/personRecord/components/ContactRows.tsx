import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { formatEmail } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

export function ContactRows({ contact }: { contact: Schemas['Guardian'] }): ReactElement {
  const { t } = useTranslation('people');
  const { formatPhone } = useFormatter();
  return (
    <>
      <DetailRow label={t('fields.phone')} value={contact.phone ? formatPhone(contact.phone) : '–'} />
      <DetailRow label={t('fields.email')} value={contact.email ? formatEmail(contact.email) : '–'} />
      <DetailRow label={t('fields.docId')} value={contact.docId ?? '–'} />
      {contact.whatsappOptOut && <DetailRow label="WhatsApp" value={t('optedOut')} valueColor="warning" />}
    </>
  );
}
