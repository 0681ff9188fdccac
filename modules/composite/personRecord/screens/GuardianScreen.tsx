import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '@/modules/finance';
import { HolderAccount } from '@/modules/users';
import { ContactRows } from '../components/ContactRows';
import { GuardianHeaderActions } from '../components/GuardianHeaderActions';
import { RelatedStudentRow } from '../components/RelatedStudentRow';

/** A guardian's payer has the guardian's id. */
function PayerAccountRow({ guardianId }: { guardianId: string }): ReactElement {
  const { t } = useTranslation('people');
  const { formatMoney } = useFormatter();
  const balance = useApiQuery('/payers/{id}/balance', { path: { id: guardianId } }).data;
  const describeBalance = (unpaidAmount: string): string =>
    isPositiveAmount(unpaidAmount)
      ? t('guardian.unpaid', { amount: formatMoney(unpaidAmount) })
      : t('guardian.noBalance');
  return (
    <ListRow
      title={t('guardian.payerAccount')}
      subtitle={balance && describeBalance(balance.unpaidAmount)}
      lineCount={2}
      leading={<IconTile icon="wallet-outline" tone="success" />}
      trailing={
        balance && isPositiveAmount(balance.overdueAmount) ? (
          <Badge label={t('overdue')} tone="error" />
        ) : undefined
      }
      onPress={() => router.push(`/payers/${guardianId}`)}
    />
  );
}

function GuardianSections({ guardian }: { guardian: Schemas['GuardianRecord'] }): ReactElement {
  const { t } = useTranslation('people');
  const { id, fullName, students } = guardian;
  return (
    <>
      <RecordHeading
        leading={<Avatar name={fullName} size="large" />}
        title={fullName}
        subtitle={t('guardian.title')}
      />
      <RowGroup>
        <PayerAccountRow guardianId={id} />
      </RowGroup>
      <Section title={t('tabs.student')}>
        <RowGroup>
          {students.length === 0 && (
            <ListRow title={t('guardian.noStudents')} subtitle={t('guardian.noStudentsHint')} lineCount={2} />
          )}
          {students.map((student) => (
            <RelatedStudentRow
              key={student.id}
              student={student}
              relation={t(student.pays ? 'guardian.paysFor' : 'guardian.doesNotPayFor')}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('sections.profile')}>
        <Card>
          <ContactRows contact={guardian} />
        </Card>
      </Section>
      <HolderAccount name={fullName} role="guardian" guardianId={id} />
    </>
  );
}

export function GuardianScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const guardianQuery = useApiQuery('/guardians/{id}', { path: { id } });
  return (
    <ScrollScreen
      actions={hasContent(guardianQuery) && <GuardianHeaderActions guardian={guardianQuery.data} />}
    >
      <QueryView query={guardianQuery} skeleton={['heading', 1, 2, 'card']}>
        {(guardian) => <GuardianSections guardian={guardian} />}
      </QueryView>
    </ScrollScreen>
  );
}
