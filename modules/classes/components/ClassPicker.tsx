import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { useSearch } from '@/common/hooks/useSearch';
import { ClassRow } from './ClassRow';

interface ClassPickerSheetProps {
  title: string;
  onSelect(schoolClass: Schemas['ClassSummary']): void;
  onClose(): void;
}

export function ClassPickerSheet({ title, onSelect, onClose }: ClassPickerSheetProps): ReactElement {
  const { t } = useTranslation('classes');
  const search = useSearch();
  const classes = useApiList(
    '/classes',
    { query: { status: 'open', search: search.query } },
    { keepsPreviousData: true },
  );
  const openClassForm = (): void => closeSheetThen(onClose, () => router.push('/classes/new?from=picker'));

  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={search}
      placeholder={t('searchPlaceholder')}
      list={classes}
      getKey={(schoolClass) => schoolClass.id}
      renderRow={(schoolClass) => (
        <ClassRow schoolClass={schoolClass} onPress={() => onSelect(schoolClass)} />
      )}
      empty={
        <EmptyState
          icon="calendar"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('create'), onPress: openClassForm }}
        />
      }
    />
  );
}

/** Its value is a ClassSummary or null. Validate it with `requireSelection`. */
export function ClassField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={(schoolClass) => schoolClass?.name}
      renderSheet={({ onSelect, onClose }) => (
        <ClassPickerSheet title={props.label} onSelect={onSelect} onClose={onClose} />
      )}
    />
  );
}
