import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { IconButton } from '@/common/components/controls/IconButton';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { Section } from '@/common/components/layout/Section';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { LinkRow, MaterialRow } from '@/modules/classMaterials';
import { ReviewRow } from '../components/ReviewRow';
import { SubmissionCard } from '../components/SubmissionCard';
import { useDueLabel } from '../useDueLabel';

interface HomeworkProps {
  homework: Schemas['Homework'];
}

function Instructions({ homework }: HomeworkProps): ReactElement {
  const { t } = useTranslation('homework');
  const { formatDate } = useFormatter();
  const getDueLabel = useDueLabel();
  const { text, date, dueLesson, previousDueDate, links, files } = homework;
  return (
    <>
      {previousDueDate ? (
        <Notice
          icon="calendar-outline"
          message={t('dueChanged', { date: formatDate(previousDueDate, 'short') })}
        />
      ) : null}
      <Card>
        <Column gap="xxs">
          <Text variant="section">{joinDetails(getDueLabel(dueLesson), dueLesson?.start)}</Text>
          <Text variant="secondary" color="secondaryText">
            {t('setOn', { date: formatDate(date, 'short') })}
          </Text>
        </Column>
        <Text selectable>{text}</Text>
      </Card>
      {files.length + links.length > 0 && (
        <RowGroup>
          {files.map((file) => (
            <MaterialRow key={file.id} material={file} />
          ))}
          {[...new Set(links)].map((url) => (
            <LinkRow key={url} url={url} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function Students({
  homework: { id, students, allowedActions },
}: HomeworkProps): ReactElement | ReactElement[] {
  const { t } = useTranslation('homework');
  if (!allowedActions.includes('review') || students.length === 0) {
    return students.map((student) => (
      <SubmissionCard
        key={student.studentId}
        homeworkId={id}
        student={student}
        canSubmit={allowedActions.includes('submit')}
      />
    ));
  }
  const doneCount = students.filter(({ status }) => status === 'done').length;
  return (
    <Section title={t('review.title', { doneCount, studentCount: students.length })}>
      <RowGroup>
        {students.map((student) => (
          <ReviewRow key={student.studentId} homeworkId={id} student={student} />
        ))}
      </RowGroup>
    </Section>
  );
}

function DeleteButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['homework', 'common']);
  const confirm = useConfirm();
  const deletion = useApiMutation('delete', '/homework/{id}', {
    onSuccess() {
      showToast(t('removal.done'));
      goBack();
    },
    onError: (error) => showErrorToast(error),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id } });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('removal.label')}
      disabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

export function HomeworkScreen(): ReactElement {
  const { t } = useTranslation('homework');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/homework/{id}', { path: { id } });
  return (
    <ScrollScreen
      title={t('title')}
      subtitle={query.data?.className}
      isReadOnlyOffline
      actions={query.data?.allowedActions.includes('delete') && <DeleteButton id={id} />}
    >
      <QueryView query={query} skeleton={['card', 4]}>
        {(homework) => (
          <>
            <Instructions homework={homework} />
            <Students homework={homework} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
