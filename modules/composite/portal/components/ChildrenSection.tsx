import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ScoreBadge } from '@/modules/grades';
import { useChildNames } from '../hooks/useChildNames';
import type { PortalStudent } from '../hooks/usePortalStudent';

type ClassProgress = Schemas['FamilyHome']['classes'][number];

function ChildRow({ student, progress }: { student: PortalStudent; progress?: ClassProgress }): ReactElement {
  const { t } = useTranslation('portal');
  const { formatPercent } = useFormatter();
  const attendancePct = progress?.attendancePct ?? null;
  const grade = progress?.grade ?? null;
  return (
    <ListRow
      title={useChildNames()([student.id])}
      subtitle={joinDetails(
        progress?.className ?? t('home.noClass'),
        attendancePct !== null && t('home.attendanceShare', { percent: formatPercent(attendancePct) }),
      )}
      lineCount={2}
      leading={<Avatar name={student.fullName} />}
      trailing={grade === null ? undefined : <ScoreBadge score={grade} />}
      onPress={() => router.navigate(`/transcript?studentId=${student.id}`)}
    />
  );
}

/** A row for each class of each child, with that class's attendance and grade so far. */
export function ChildrenSection({
  students,
  classes,
}: {
  students: PortalStudent[];
  classes: ClassProgress[];
}): ReactElement {
  const { t } = useTranslation('portal');
  const rows = students.flatMap((student) => {
    const studentClasses = classes.filter(({ studentId }) => studentId === student.id);
    if (studentClasses.length === 0) return <ChildRow key={student.id} student={student} />;
    return studentClasses.map((progress) => (
      <ChildRow key={`${student.id} ${progress.classId}`} student={student} progress={progress} />
    ));
  });
  return (
    <Section
      title={t('home.children')}
      action={{ label: t('agenda.title'), onPress: () => router.push('/agenda') }}
    >
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
