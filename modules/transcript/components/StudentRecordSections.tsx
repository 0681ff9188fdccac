import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiQuery } from '@/common/api/useApiQuery';
import { StatTile } from '@/common/components/StatTile';
import { useFormatter } from '@/common/format/useFormatter';
import { StudentAttendance } from './StudentAttendance';
import { StudentScores } from './StudentScores';
import { StudentTranscript } from './StudentTranscript';

// The parts of the student's detail screen that show attendance and grades.

interface SectionProps {
  student: Schemas['Person'];
}

export function StudentRecordTiles({ student }: SectionProps): ReactElement {
  const { t } = useTranslation(['transcript', 'grades']);
  const { formatPercent, formatScore } = useFormatter();
  const { data: transcript } = useApiQuery('/students/{id}/transcript', { path: { id: student.id } });
  const {
    attendancePct = null,
    averageGrade = null,
    minimumAttendancePct = 0,
    passingGrade = 0,
  } = transcript ?? {};
  const gradedClassCount = transcript?.items.filter((item) => item.finalGrade !== null).length;

  return (
    <>
      <StatTile
        label={t('grades:attendance')}
        value={formatPercent(attendancePct)}
        valueColor={attendancePct !== null && attendancePct < minimumAttendancePct ? 'error' : undefined}
        caption={
          transcript?.heldCount
            ? t('attendedShare', { attendedCount: transcript.attendedCount, heldCount: transcript.heldCount })
            : undefined
        }
        onPress={() => router.setParams({ tab: 'attendance' })}
      />
      <StatTile
        label={t('grade')}
        value={formatScore(averageGrade)}
        valueColor={averageGrade !== null && averageGrade < passingGrade ? 'error' : undefined}
        caption={gradedClassCount ? t('gradedClassCount', { count: gradedClassCount }) : undefined}
        onPress={() => router.setParams({ tab: 'grades' })}
      />
    </>
  );
}

export function AttendanceTab({ student }: SectionProps): ReactElement {
  return <StudentAttendance studentId={student.id} />;
}

export function GradesTab({ student }: SectionProps): ReactElement {
  return <StudentScores studentId={student.id} />;
}

export function TranscriptTab({ student }: SectionProps): ReactElement {
  return <StudentTranscript studentId={student.id} />;
}
