import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useDueLabel } from '../useDueLabel';
import { StatusBadge } from './StatusBadge';

interface HomeworkRowProps {
  homework: Schemas['HomeworkSummary'];
  /** Precedes the due date. */
  detail?: string | null;
}

/** Shows the status and comment of a single student, and counts for several. */
export function HomeworkRow({
  homework: { id, text, dueLesson, students },
  detail,
}: HomeworkRowProps): ReactElement {
  const { t } = useTranslation('homework');
  const getDueLabel = useDueLabel();
  const onlyStudent = students.length === 1 ? students[0] : undefined;
  const doneCount = students.filter(({ status }) => status === 'done').length;
  const submittedCount = students.filter(({ status }) => status === 'submitted').length;
  return (
    <ListRow
      title={text}
      subtitle={joinDetails(
        detail,
        getDueLabel(dueLesson),
        !onlyStudent && submittedCount > 0 && t('submittedCount', { count: submittedCount }),
      )}
      footnote={onlyStudent?.comment && t('quotedComment', { comment: onlyStudent.comment })}
      lineCount={2}
      trailing={
        onlyStudent ? (
          <StatusBadge status={onlyStudent.status} />
        ) : (
          <Badge
            tone={doneCount === students.length ? 'success' : 'neutral'}
            label={t('doneCount', { doneCount, studentCount: students.length })}
          />
        )
      }
      onPress={() => router.push(`/homework/${id}`)}
    />
  );
}
