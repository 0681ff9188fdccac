import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { showToast } from '@/common/feedback/toastStore';
import { PersonForm } from '../components/PersonForm';
import type { PersonInput } from '../validation/personForm';

export function NewPersonScreen(): ReactElement {
  const { t } = useTranslation('people');
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'teacher' ? 'teacher' : 'student';
  const createPerson = useApiMutation('post', '/people');

  async function savePerson(input: PersonInput): Promise<void> {
    const person = await createPerson.mutateAsync({ body: { ...input, kind } });
    showToast(t('toasts.created', { name: person.fullName }));
    router.replace(`/people/${person.id}`);
  }

  return <PersonForm kind={kind} onSubmit={savePerson} />;
}
