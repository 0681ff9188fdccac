import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { usePermissions } from '@/common/session/usePermissions';
import { ScoreBadge } from './ScoreBadge';

export function GradebookStudents({ gradebook }: { gradebook: Schemas['Gradebook'] }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatPercent } = useFormatter();
  const hasAvatars = !useIsNarrowScreen();
  const canOpenStudent = usePermissions().hasPermission('people.manage');

  if (gradebook.students.length === 0) {
    return <EmptyState icon="people" title={t('noStudentsTitle')} message={t('noStudentsMessage')} />;
  }
  return (
    <RowGroup>
      {gradebook.students.map(({ studentId, fullName, finalGrade, isProvisional, attendancePct }) => (
        <ListRow
          key={studentId}
          leading={hasAvatars && <Avatar name={fullName} />}
          title={fullName}
          subtitle={joinDetails(
            attendancePct !== null &&
              t('gradebook.studentAttendance', { percent: formatPercent(attendancePct) }),
            isProvisional && finalGrade !== null && t('provisional'),
          )}
          subtitleColor={
            attendancePct !== null && attendancePct < gradebook.minimumAttendancePct ? 'error' : undefined
          }
          lineCount={2}
          trailing={<ScoreBadge score={finalGrade} passingGrade={gradebook.passingGrade} />}
          onPress={canOpenStudent ? () => router.push(`/people/${studentId}?tab=grades`) : undefined}
        />
      ))}
    </RowGroup>
  );
}
