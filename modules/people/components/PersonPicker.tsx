import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiList } from '@/common/api/useApiList';
import { SearchSheet } from '@/common/components/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { useSearch } from '@/common/hooks/useSearch';
import { PersonRow } from './PersonRow';

export interface PersonReference {
  id: string;
  fullName: string;
}

interface PersonPickerSheetProps {
  kind: Schemas['PersonKind'];
  title: string;
  onSelect(person: PersonReference): void;
  onClose(): void;
}

export function PersonPickerSheet({ kind, title, onSelect, onClose }: PersonPickerSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const search = useSearch();
  const people = useApiList(
    '/people',
    { query: { kind, search: search.query } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={search}
      placeholder={t('searchPlaceholder')}
      list={people}
      getKey={(person) => person.id}
      renderRow={(person) => (
        <PersonRow person={person} onPress={() => onSelect({ id: person.id, fullName: person.fullName })} />
      )}
      empty={<EmptyState icon="people" title={t(`empty.${kind}.title`)} message={t('empty.picker')} />}
    />
  );
}

/** Its value is a PersonReference or null. Validate it with `requireSelection`. */
export function PersonField<TValues extends FieldValues>({
  kind,
  ...props
}: FieldProps<TValues> & { kind: Schemas['PersonKind']; disabled?: boolean }): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={(person) => person?.fullName}
      renderSheet={({ onSelect, onClose }) => (
        <PersonPickerSheet kind={kind} title={props.label} onSelect={onSelect} onClose={onClose} />
      )}
    />
  );
}
