import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { ClassRow } from '@/modules/classes';

/** The course's open classes. Absent when it has none. */
export function CourseClasses({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation('classes');
  const classes = useApiList('/classes', { query: { courseId, status: 'open' } });
  if (classes.items.length === 0) return null;
  return (
    <Section title={t('title')}>
      <RowGroup>
        {classes.items.map((schoolClass) => (
          <ClassRow
            key={schoolClass.id}
            schoolClass={schoolClass}
            onPress={() => router.push(`/classes/${schoolClass.id}`)}
          />
        ))}
      </RowGroup>
      <LoadMoreButton list={classes} />
    </Section>
  );
}
