import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';
import { getLessonName } from '../getLessonName';
import { useChildNames } from '../hooks/useChildNames';
import { BrandCardLink } from './BrandCardLink';
import { LessonHomeworkLink } from './LessonHomeworkLink';

function LessonFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size="sm" color="onBrandSecondary" />
      <Text variant="secondary" color="onBrandSecondary" shrinks>
        {text}
      </Text>
    </Row>
  );
}

/** A private lesson or a make-up is cancelled, and any other lesson takes an absence report. */
function getAbsencePath({ id, classId, isPrivate, isMakeUp, studentIds }: Schemas['FamilyLesson']): string {
  if (isPrivate) return `/hour-packages/${classId}?cancelLessonId=${id}`;
  return isMakeUp && studentIds.length === 1 ? '/absences?view=makeUps' : `/absences?lessonId=${id}`;
}

function isEveryStudentAbsent({ studentIds, absentStudentIds }: Schemas['FamilyLesson']): boolean {
  return studentIds.every((studentId) => absentStudentIds.includes(studentId));
}

interface NextLessonCardProps {
  lesson: Schemas['FamilyLesson'] | null;
  /** Due at the lesson. */
  homework: Schemas['HomeworkSummary'][];
}

export function NextLessonCard({ lesson, homework }: NextLessonCardProps): ReactElement {
  const { t } = useTranslation(['portal', 'absences']);
  const { formatRelativeDate } = useFormatter();
  const childNames = useChildNames()(lesson?.studentIds ?? []);
  return (
    <BrandCard style={{ padding: spacing.xl }}>
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(t('home.nextLesson'), childNames, lesson && formatRelativeDate(lesson.date))}
      </Text>
      {lesson && (
        <Text variant="figure" color="onBrand">
          {lesson.start}
        </Text>
      )}
      <Text variant="section" color="onBrand">
        {lesson ? (lesson.topic ?? getLessonName(lesson)) : t('home.noLesson')}
      </Text>
      {lesson && (
        <Row wraps style={{ marginTop: spacing.sm, rowGap: spacing.xs }}>
          {lesson.topic ? <LessonFact icon="school-outline" text={getLessonName(lesson)} /> : null}
          {lesson.room ? <LessonFact icon="location-outline" text={lesson.room} /> : null}
          <LessonFact icon="person-outline" text={lesson.teacherName} />
          <LessonFact icon="time-outline" text={t('home.minutes', { minutes: lesson.minutes })} />
        </Row>
      )}
      {homework.map((item) => (
        <LessonHomeworkLink key={item.id} homework={item} />
      ))}
      {lesson && (
        <BrandCardLink
          icon="person-remove-outline"
          label={t(isEveryStudentAbsent(lesson) ? 'absences:lessons.reported' : 'absences:cantCome')}
          onPress={() => router.push(getAbsencePath(lesson))}
        />
      )}
    </BrandCard>
  );
}
