import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { MarkBadge } from './MarkBadge';

const PAGE_SIZE = 20;

interface StudentAttendanceProps {
  studentId: string;
  /** Defaults to every class. */
  classId?: string;
}

/** A student's marks, latest first. For staff, a row opens its roster. */
export function StudentAttendance({ studentId, classId }: StudentAttendanceProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatRelativeDate } = useFormatter();
  const canOpenRoster = usePermissions().hasPermission('attendance.record');
  const records = useApiList('/students/{id}/attendance', {
    path: { id: studentId },
    query: { classId, limit: PAGE_SIZE },
  });

  return (
    <QueryView query={records.query} skeleton={[4]}>
      {() =>
        records.items.length === 0 ? (
          <EmptyState
            icon="checkmark-done"
            title={t('transcript.noAttendanceTitle')}
            message={t('transcript.noAttendanceMessage')}
          />
        ) : (
          <>
            <RowGroup>
              {records.items.map(({ lessonId, className, date, topic, mark, isMadeUp }) => (
                <ListRow
                  key={lessonId}
                  title={formatRelativeDate(date)}
                  subtitle={joinDetails(!classId && className, topic)}
                  trailing={<MarkBadge mark={mark} isMadeUp={isMadeUp} />}
                  onPress={canOpenRoster ? () => router.push(`/lessons/${lessonId}`) : undefined}
                />
              ))}
            </RowGroup>
            <LoadMoreButton list={records} />
          </>
        )
      }
    </QueryView>
  );
}
