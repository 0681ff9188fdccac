import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { CourseBookRows } from './CourseBookRows';

const COLLAPSED_TOPIC_COUNT = 4;

/** The assessments, books and topics that the course has. */
export function CourseSyllabus({ course }: { course: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation('courses');
  const { formatNumber } = useFormatter();
  const allTopics = useDisclosure();
  const { assessments, books, topics } = course;
  const visibleTopics = allTopics.isOpen ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  const expandAction = { label: t('showAll', { count: topics.length }), onPress: allTopics.open };

  return (
    <>
      {assessments.length > 0 && (
        <Section title={t('assessments')}>
          <RowGroup>
            {assessments.map(({ title, weight, lessonNumber }, index) => (
              <ListRow
                key={index}
                title={title}
                subtitle={lessonNumber ? t('lesson', { number: lessonNumber }) : t('lastLesson')}
                trailing={<RowValue value={formatNumber(weight)} caption={t('form.weight')} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {books.length > 0 && (
        <Section title={t('books')}>
          <CourseBookRows books={books} />
        </Section>
      )}
      {topics.length > 0 && (
        <Section title={t('topics')} action={visibleTopics.length < topics.length ? expandAction : undefined}>
          <RowGroup>
            {visibleTopics.map((topic, index) => (
              <ListRow
                key={index}
                title={topic}
                subtitle={t('lesson', { number: index + 1 })}
                lineCount={3}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
