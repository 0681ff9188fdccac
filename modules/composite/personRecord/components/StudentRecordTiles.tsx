import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { StatTile } from '@/common/components/content/StatTile';
import { Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';

/** The attendance, grade and level tiles of a student's overview. Each selects its tab. */
export function StudentRecordTiles({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation(['grades', 'people']);
  const { formatPercent, formatScore } = useFormatter();
  const { data: transcript } = useApiQuery('/students/{id}/transcript', { path: { id: student.id } });
  const {
    attendancePct = null,
    averageGrade = null,
    minimumAttendancePct = 0,
    passingGrade = 0,
  } = transcript ?? {};
  const gradedClassCount = transcript?.items.filter((item) => item.finalGrade !== null).length;
  const currentCourse = transcript?.items.find(({ status }) => status === 'active');

  return (
    <Row gap="sm" align="stretch" wraps>
      <StatTile
        label={t('attendance')}
        value={formatPercent(attendancePct)}
        valueColor={attendancePct !== null && attendancePct < minimumAttendancePct ? 'error' : undefined}
        caption={
          transcript?.heldCount
            ? t('transcript.attendedShare', {
                attendedCount: transcript.attendedCount,
                heldCount: transcript.heldCount,
              })
            : undefined
        }
        onPress={() => router.setParams({ tab: 'attendance' })}
      />
      <StatTile
        label={t('transcript.grade')}
        value={formatScore(averageGrade)}
        valueColor={averageGrade !== null && averageGrade < passingGrade ? 'error' : undefined}
        caption={gradedClassCount ? t('transcript.gradedClassCount', { count: gradedClassCount }) : undefined}
        onPress={() => router.setParams({ tab: 'grades' })}
      />
      <StatTile
        label={t('people:overview.level')}
        value={currentCourse?.level}
        caption={transcript && (currentCourse?.teacherName ?? t('people:noClasses.student'))}
        onPress={() => router.setParams({ tab: 'transcript' })}
      />
    </Row>
  );
}
