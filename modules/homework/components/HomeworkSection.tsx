import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { HomeworkRow } from './HomeworkRow';

const PAGE_SIZE = 5;

/** The homework of a class, a student or a lesson, latest first. Renders nothing when there is none. */
export function HomeworkSection({
  filter,
}: {
  filter: { classId?: string; studentId?: string; lessonId?: string };
}): ReactElement | null {
  const { t } = useTranslation('homework');
  const list = useApiList('/homework', { query: { ...filter, limit: PAGE_SIZE } });
  if (list.items.length === 0) return null;
  return (
    <Section title={t('title')}>
      <RowGroup>
        {list.items.map((homework) => (
          <HomeworkRow
            key={homework.id}
            homework={homework}
            detail={filter.studentId && homework.className}
          />
        ))}
      </RowGroup>
      <LoadMoreButton list={list} />
    </Section>
  );
}
