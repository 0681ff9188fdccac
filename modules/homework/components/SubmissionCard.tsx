import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/common/components/content/Avatar';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { StatusBadge } from './StatusBadge';
import { SubmissionSheet } from './SubmissionSheet';
import { SubmittedWork, type StudentWorkProps } from './SubmittedWork';

/** One student's work and the teacher's comment, as the family sees them. */
export function SubmissionCard({
  canSubmit,
  ...work
}: StudentWorkProps & { canSubmit: boolean }): ReactElement {
  const { t } = useTranslation('homework');
  const sheet = useDisclosure();
  const { fullName, status, comment } = work.student;
  return (
    <Card>
      <Row>
        <Avatar name={fullName} />
        <Column grows>
          <Text variant="row">{fullName}</Text>
        </Column>
        <StatusBadge status={status} />
      </Row>
      <SubmittedWork {...work} />
      {comment ? <Notice icon="chatbubble-outline" message={t('teacherComment', { comment })} /> : null}
      {canSubmit && status !== 'done' && (
        <Button
          label={t(status === 'pending' ? 'submission.title' : 'submission.edit')}
          variant={status === 'pending' ? 'primary' : 'tonal'}
          needsConnection
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <SubmissionSheet {...work} onClose={sheet.close} />}
    </Card>
  );
}
