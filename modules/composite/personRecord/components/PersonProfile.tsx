import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { formatEmail } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { PersonUsers } from '@/modules/users';

function ContactRows({ contact }: { contact: Schemas['Guardian'] }): ReactElement {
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

export function PersonProfile({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const { formatDate } = useFormatter();
  return (
    <>
      <Card>
        <ContactRows contact={person} />
        <DetailRow
          label={t('fields.birthDate')}
          value={person.birthDate ? formatDate(person.birthDate) : '–'}
        />
        <DetailRow label={t('fields.address')} value={person.address ?? '–'} />
      </Card>
      {person.guardian && (
        <Section title={t('guardian.title')}>
          <Card>
            <DetailRow label={t('fields.fullName')} value={person.guardian.fullName} />
            <ContactRows contact={person.guardian} />
          </Card>
        </Section>
      )}
      <PersonUsers person={person} />
      {person.notes ? (
        <Section title={t('fields.notes')}>
          <Card>
            <Text variant="detail">{person.notes}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
