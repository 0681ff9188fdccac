import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { createQueryOptions } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { Avatar } from '@/common/components/content/Avatar';
import { Icon } from '@/common/components/content/Icon';
import { Touchable } from '@/common/components/controls/Touchable';
import { ListRow } from '@/common/components/lists/ListRow';
import { playSelectionHaptic } from '@/common/feedback/haptics';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { sizes } from '@/common/theme';
import { ReviewSheet } from './ReviewSheet';
import type { StudentWorkProps } from './SubmittedWork';

/** The tick marks the homework as done. The row opens the student's work and the comment. */
export function ReviewRow(work: StudentWorkProps): ReactElement {
  const { t } = useTranslation('homework');
  const { homeworkId, student } = work;
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const review = useApiMutation('put', '/homework/{id}/students/{studentId}/review', {
    // Without this, the tick would flicker between the response and the refetch.
    onSuccess: (homework) =>
      queryClient.setQueryData(
        createQueryOptions('/homework/{id}', { path: { id: homeworkId } }).queryKey,
        homework,
      ),
    onError: (error) => showErrorToast(error),
  });
  const isDone = review.isPending ? review.variables.body.isDone : student.status === 'done';

  function toggleDone(): void {
    playSelectionHaptic();
    review.mutate({ path: { id: homeworkId, studentId: student.studentId }, body: { isDone: !isDone } });
  }

  return (
    <>
      <ListRow
        title={student.fullName}
        subtitle={student.submittedAt && t(student.photoKey ? 'review.sentPhoto' : 'review.sentText')}
        subtitleColor="info"
        footnote={student.comment && t('quotedComment', { comment: student.comment })}
        footnoteColor="secondaryText"
        lineCount={2}
        leading={<Avatar name={student.fullName} />}
        action={
          <Touchable
            role="checkbox"
            aria-label={`${student.fullName}: ${t('statuses.done')}`}
            aria-checked={isDone}
            disabled={!isOnline}
            style={styles.tick}
            onPress={review.isPending ? undefined : toggleDone}
          >
            <Icon
              name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              size="lg"
              color={isDone ? 'success' : 'outline'}
            />
          </Touchable>
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && <ReviewSheet {...work} onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
