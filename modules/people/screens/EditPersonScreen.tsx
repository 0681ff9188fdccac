import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/useApiMutation';
import { useApiQuery } from '@/common/api/useApiQuery';
import { goBack } from '@/common/components/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { PersonForm } from '../components/PersonForm';
import type { PersonInput } from '../validation/personForm';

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
      {(person) => <PersonForm kind={person.kind} person={person} onSubmit={savePerson} />}
    </EditScreenLoader>
  );
}
