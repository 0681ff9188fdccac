import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { HolderAccount } from '@/modules/users';
import { ContactRows } from './ContactRows';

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
      {!person.anonymizedAt && (
        <HolderAccount name={person.fullName} role={person.kind} personId={person.id} />
      )}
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
