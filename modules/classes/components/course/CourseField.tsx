import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { useSearch } from '@/common/hooks/useSearch';
import { CourseRow } from './CourseRow';

interface CoursePickerSheetProps {
  title: string;
  hasSelection: boolean;
  onSelect(course: Schemas['CourseSummary'] | null): void;
  onClose(): void;
}

function CoursePickerSheet({ hasSelection, onSelect, ...sheetProps }: CoursePickerSheetProps): ReactElement {
  const { t } = useTranslation('courses');
  const search = useSearch();
  const courses = useApiList('/courses', { query: { search: search.query } }, { keepsPreviousData: true });
  return (
    <SearchSheet
      {...sheetProps}
      search={search}
      placeholder={t('searchPlaceholder')}
      list={courses}
      getKey={(course) => course.id}
      renderRow={(course) => <CourseRow course={course} onPress={() => onSelect(course)} />}
      empty={<EmptyState icon="school" title={t('empty.title')} message={t('empty.message')} />}
      footer={hasSelection && <Button label={t('noCourse')} variant="tonal" onPress={() => onSelect(null)} />}
    />
  );
}

/** Its value is a CourseReference or null. A school with no course sees no field. */
export function CourseField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactElement | null {
  const { t } = useTranslation('courses');
  const selectedCourse = useWatch({ control: props.control, name: props.name });
  const firstCourse = useApiQuery('/courses', { query: { limit: 1 } }).data?.items[0];
  if (!selectedCourse && !firstCourse) return null;
  return (
    <PickerField
      {...props}
      placeholder={t('noCourse')}
      getValueLabel={(course) => course?.name}
      renderSheet={({ value, ...sheetProps }) => (
        <CoursePickerSheet title={props.label} hasSelection={value !== null} {...sheetProps} />
      )}
    />
  );
}
