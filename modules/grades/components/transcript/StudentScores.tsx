import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { RowGroup } from '@/common/components/layout/Card';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { StudentScoreRow } from './StudentScoreRow';

const PAGE_SIZE = 20;

/** A student's scores, latest first. */
export function StudentScores({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('grades');
  const scores = useApiList('/students/{id}/grades', {
    path: { id: studentId },
    query: { limit: PAGE_SIZE },
  });
  const rows = scores.items.map((item) => <StudentScoreRow key={item.assessmentId} item={item} />);

  return (
    <QueryView query={scores.query} skeleton={[4]}>
      {() => (
        <>
          {rows.length > 0 ? (
            <RowGroup>{rows}</RowGroup>
          ) : (
            <EmptyState
              icon="ribbon"
              title={t('transcript.noScoresTitle')}
              message={t('transcript.noScoresMessage')}
            />
          )}
          <LoadMoreButton list={scores} />
        </>
      )}
    </QueryView>
  );
}
