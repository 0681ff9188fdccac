import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { ApiInput, Schemas } from '@/common/api/types';
import type { ButtonProps } from '@/common/components/controls/Button';
import { FabRow } from '@/common/components/controls/Fab';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { PersonRow } from './PersonRow';

interface PersonListProps {
  kind: Schemas['PersonKind'];
  filter: ApiInput<'get', '/people/counts'>['query'];
  /** Whether the unit may have people whom `filter` hides. */
  isFiltered: boolean;
  onClearFilter(): void;
  onImport?(): void;
}

export function PersonList({
  kind,
  filter,
  isFiltered,
  onClearFilter,
  onImport,
}: PersonListProps): ReactElement {
  const { t } = useTranslation(['people', 'familyEnrolments']);
  const people = useApiList('/people', { query: { kind, ...filter } }, { keepsPreviousData: true });
  const openForm = (): void => router.push({ pathname: '/people/new', params: { kind } });
  const addAction = { label: t(`add.${kind}`), onPress: openForm };
  const emptyState = isFiltered ? (
    <NoMatchState onClear={onClearFilter} secondaryAction={addAction} />
  ) : (
    <EmptyState
      icon="people"
      title={t(`empty.${kind}.title`)}
      message={t(`empty.${kind}.message`)}
      action={addAction}
      secondaryAction={onImport && { label: t('importStudents'), onPress: onImport }}
    />
  );

  const createActions: ButtonProps[] = [];
  if (kind === 'student' && !filter?.search) {
    createActions.push({
      label: t('familyEnrolments:shortTitle'),
      accessibilityLabel: t('familyEnrolments:title'),
      variant: 'tonal',
      onPress: () => router.push('/enrolments/family'),
    });
  }
  if (people.items.length > 0) {
    createActions.push({ ...addAction, label: t(`kind.${kind}`), accessibilityLabel: addAction.label });
  }

  return (
    <>
      <PagedList
        list={people}
        getKey={(person) => person.id}
        renderRow={(person) => (
          <PersonRow person={person} onPress={() => router.push(`/people/${person.id}`)} />
        )}
        empty={emptyState}
      />
      <FabRow actions={createActions} />
    </>
  );
}
