import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { PersonForm, type PersonInput } from '@/modules/people';
import { DepartureNotice } from '../components/DepartureNotice';

export function EditPersonScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const personQuery = useApiQuery('/people/{id}', { path: { id } });
  const updatePerson = useApiMutation('patch', '/people/{id}');

  async function savePerson(_input: PersonInput, changes: FormChanges<PersonInput>): Promise<void> {
    if (changes) await updatePerson.mutateAsync({ path: { id }, body: changes });
    showToast(t('saved'));
    goBack();
  }

  return (
    <EditScreenLoader query={personQuery} title={t('edit')}>
      {(person) => (
        <PersonForm
          kind={person.kind}
          person={person}
          departureNotice={<DepartureNotice studentId={id} />}
          onSubmit={savePerson}
        />
      )}
    </EditScreenLoader>
  );
}
