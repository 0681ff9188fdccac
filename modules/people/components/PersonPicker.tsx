import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { FieldProps } from '@/common/forms/Field';
import { PickerField } from '@/common/forms/SelectField';
import { useSearch } from '@/common/hooks/useSearch';
import { NewPersonSheet } from './NewPersonSheet';
import { PersonRow } from './PersonRow';

export interface PersonReference {
  id: string;
  fullName: string;
}

interface PersonPickerSheetProps {
  kind: Schemas['PersonKind'];
  title: string;
  excludedId?: string;
  excludedStatus?: Schemas['Person']['status'];
  onSelect(person: PersonReference): void;
  /** Shows a button that adds a person. It receives the search text. */
  onAdd?(searchText: string): void;
  onClose(): void;
}

export function PersonPickerSheet({
  kind,
  title,
  excludedId,
  excludedStatus,
  onSelect,
  onAdd,
  onClose,
}: PersonPickerSheetProps): ReactElement {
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
      list={{
        ...people,
        items: people.items.filter(({ id, status }) => id !== excludedId && status !== excludedStatus),
      }}
      getKey={(person) => person.id}
      renderRow={(person) => (
        <PersonRow person={person} onPress={() => onSelect({ id: person.id, fullName: person.fullName })} />
      )}
      empty={
        <EmptyState icon="people" title={t(`empty.${kind}.title`)} message={t(`empty.${kind}.message`)} />
      }
      footer={
        onAdd && (
          <Button label={t(`add.${kind}`)} icon="add" variant="tonal" onPress={() => onAdd(search.text)} />
        )
      }
    />
  );
}

/** The picker, which the form for a new person replaces on request. */
function PickOrAddPersonSheet(props: Omit<PersonPickerSheetProps, 'onAdd'>): ReactElement | null {
  const [isPicking, setIsPicking] = useState(true);
  const [newName, setNewName] = useState<string | null>(null);

  function openForm(searchText: string): void {
    // A search by phone or document is not a name.
    const name = /\d/.test(searchText) ? '' : searchText;
    closeSheetThen(
      () => setIsPicking(false),
      () => setNewName(name),
    );
  }

  if (isPicking) return <PersonPickerSheet {...props} onAdd={openForm} />;
  if (newName === null) return null;
  return (
    <NewPersonSheet kind={props.kind} fullName={newName} onSelect={props.onSelect} onClose={props.onClose} />
  );
}

/** Its value is a PersonReference or null. Validate it with `requireSelection`. It offers no teacher who has left. */
export function PersonField<TValues extends FieldValues>({
  kind,
  ...props
}: FieldProps<TValues> & { kind: Schemas['PersonKind']; disabled?: boolean }): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={(person) => person?.fullName}
      renderSheet={({ onSelect, onClose }) => (
        <PickOrAddPersonSheet
          kind={kind}
          title={props.label}
          excludedStatus={kind === 'teacher' ? 'left' : undefined}
          onSelect={onSelect}
          onClose={onClose}
        />
      )}
    />
  );
}
