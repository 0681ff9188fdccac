import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { WaitingLearnerRow } from './ReviewSummary';

/** What was stored, with the way to each record. */
export function EnrolledFamilyResult({ family }: { family: Schemas['EnrolledFamily'] }): ReactElement {
  const { t } = useTranslation(['familyEnrolments', 'enrolments', 'common']);
  const { formatMoney, formatSlots } = useFormatter();
  const { learners, waitingLearners, receipt, invitation, contact } = family;
  return (
    <ScrollScreen isModal footer={<Button label={t('common:done')} onPress={goBack} />}>
      <Column align="center">
        <IconTile icon="checkmark" tone="success" size="large" />
        <Text variant="title" role="heading" align="center">
          {learners.length > 0 ? t('result.title', { count: learners.length }) : t('result.waitingTitle')}
        </Text>
      </Column>
      <RowGroup>
        {learners.map(({ enrolmentId, studentId, fullName, className, slots, contractOutcome }) => (
          <ListRow
            key={enrolmentId}
            title={fullName}
            subtitle={joinDetails(className, formatSlots(slots))}
            footnote={contractOutcome === 'no_template' ? null : t(`result.contract.${contractOutcome}`)}
            footnoteColor={contractOutcome === 'blocked' ? 'warning' : 'secondaryText'}
            lineCount={2}
            leading={<Avatar name={fullName} />}
            onPress={() => router.push(`/people/${studentId}`)}
          />
        ))}
        {waitingLearners.map((learner) => (
          <WaitingLearnerRow
            key={learner.studentId}
            learner={learner}
            onPress={() => router.push(`/people/${learner.studentId}`)}
          />
        ))}
      </RowGroup>
      {(receipt || invitation) && (
        <RowGroup>
          {receipt && (
            <ListRow
              title={t('result.receipt', { number: receipt.number })}
              subtitle={joinDetails(formatMoney(receipt.amount), contact.fullName)}
              lineCount={2}
              leading={<IconTile icon="receipt-outline" tone="success" />}
              onPress={() => router.push(`/receipts/${receipt.id}`)}
            />
          )}
          {invitation && (
            <ListRow
              title={t(invitation.isEmailQueued ? 'result.invitationSent' : 'result.shareInvitation')}
              subtitle={contact.email}
              lineCount={2}
              leading={<IconTile icon="paper-plane-outline" />}
              onPress={() =>
                router.push(`/users/${invitation.userId}${invitation.isEmailQueued ? '' : '/resend'}`)
              }
            />
          )}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
