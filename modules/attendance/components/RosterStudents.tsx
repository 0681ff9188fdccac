import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { RosterActions } from '../hooks/useRosterActions';
import { RosterRow } from './RosterRow';

interface RosterStudentsProps {
  roster: Schemas['Roster'];
  isReadOnly: boolean;
  onSelect: RosterActions['selectMark'];
}

export function RosterStudents({ roster, isReadOnly, onSelect }: RosterStudentsProps): ReactElement {
  const { t } = useTranslation('attendance');
  const enrolledStudents = roster.students.filter((student) => !student.joinedOn);
  const laterStudents = roster.students.filter((student) => student.joinedOn);
  const renderRow = (student: Schemas['RosterStudent']): ReactElement => (
    <RosterRow
      key={student.studentId}
      {...student}
      href={roster.canOpenStudents ? `/classes/${roster.classId}/students/${student.studentId}` : undefined}
      isReadOnly={isReadOnly}
      onSelect={onSelect}
    />
  );

  if (roster.students.length === 0 && roster.guests.length === 0) {
    return <EmptyState icon="people" title={t('roster.emptyTitle')} message={t('roster.emptyMessage')} />;
  }
  return (
    <>
      {enrolledStudents.length > 0 && <RowGroup>{enrolledStudents.map(renderRow)}</RowGroup>}
      {!isReadOnly && roster.students.some((student) => student.mark) && (
        <Text variant="secondary" color="secondaryText">
          {t('roster.clearHint')}
        </Text>
      )}
      {laterStudents.length > 0 && (
        <Section title={t('roster.joinedLater')}>
          <Text variant="secondary" color="secondaryText">
            {t('roster.joinedLaterHint')}
          </Text>
          <RowGroup>{laterStudents.map(renderRow)}</RowGroup>
        </Section>
      )}
    </>
  );
}
