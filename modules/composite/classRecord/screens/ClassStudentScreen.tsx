import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { StatTile } from '@/common/components/content/StatTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { MarkBadge } from '@/modules/attendance';
import { ScoreBadge } from '@/modules/grades';
import { HomeworkRow } from '@/modules/homework';
import { SkillSummary } from '@/modules/progress';

interface StudentProps {
  student: Schemas['ClassStudent'];
}

function StudentFigures({ student }: StudentProps): ReactElement {
  const { t } = useTranslation('homework');
  const { formatPercent, formatScore } = useFormatter();
  const { attendancePct, attendedCount, heldCount, finalGrade, scores } = student;
  return (
    <Row gap="sm" align="stretch" wraps>
      <StatTile
        label={t('student.attendance')}
        value={formatPercent(attendancePct)}
        caption={t('student.attended', { attendedCount, count: heldCount })}
      />
      <StatTile
        label={t('student.grade')}
        value={formatScore(finalGrade)}
        caption={t('student.scoreCount', { count: scores.length })}
      />
    </Row>
  );
}

function StudentHistory({ student: { lessons, scores, homework } }: StudentProps): ReactElement {
  const { t } = useTranslation('homework');
  const { formatDate, formatRelativeDate } = useFormatter();
  if (lessons.length + scores.length + homework.length === 0) {
    return <EmptyState icon="school" title={t('student.emptyTitle')} message={t('student.emptyMessage')} />;
  }
  return (
    <>
      {homework.length > 0 && (
        <Section title={t('title')}>
          <RowGroup>
            {homework.map((item) => (
              <HomeworkRow key={item.id} homework={item} />
            ))}
          </RowGroup>
        </Section>
      )}
      {scores.length > 0 && (
        <Section title={t('student.scores')}>
          <RowGroup>
            {scores.map(({ assessmentId, title, date, score }) => (
              <ListRow
                key={assessmentId}
                title={title}
                subtitle={formatDate(date)}
                lineCount={2}
                trailing={
                  score === null ? <Badge label={t('student.exempt')} /> : <ScoreBadge score={score} />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {lessons.length > 0 && (
        <Section title={t('student.lessons')}>
          <RowGroup>
            {lessons.map(({ lessonId, date, topic, mark, isMadeUp }) => (
              <ListRow
                key={lessonId}
                title={formatRelativeDate(date)}
                subtitle={topic}
                trailing={<MarkBadge mark={mark} isMadeUp={isMadeUp} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** A student in one class, as their teacher sees them. */
export function ClassStudentScreen(): ReactElement {
  const { id, studentId } = useLocalSearchParams<{ id: string; studentId: string }>();
  const query = useApiQuery('/classes/{id}/students/{studentId}', { path: { id, studentId } });
  return (
    <ScrollScreen>
      <QueryView query={query} skeleton={['heading', 'twoTiles', 5]}>
        {(student) => (
          <>
            <RecordHeading
              leading={<Avatar name={student.fullName} size="large" />}
              title={student.fullName}
              subtitle={student.className}
            />
            {student.careNote ? <Notice icon="medkit-outline" message={student.careNote} /> : null}
            <StudentFigures student={student} />
            {student.skills && <SkillSummary record={student.skills} />}
            <StudentHistory student={student} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
