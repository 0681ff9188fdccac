import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { PersonForm } from '../components/PersonForm';
import type { PersonInput } from '../validation/personForm';

export function NewPersonScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { siblingId, ...params } = useLocalSearchParams<{ kind?: string; siblingId?: string }>();
  const kind = params.kind === 'teacher' ? 'teacher' : 'student';
  const siblingQuery = useApiQuery(
    '/people/{id}',
    { path: { id: siblingId ?? '' } },
    { enabled: Boolean(siblingId) },
  );
  const createPerson = useApiMutation('post', '/people');

  async function savePerson(input: PersonInput): Promise<void> {
    const person = await createPerson.mutateAsync({ body: { ...input, kind, siblingId } });
    showToast(t('toasts.created', { name: person.fullName }));
    router.replace(`/people/${person.id}`);
  }

  if (!siblingId) return <PersonForm kind={kind} onSubmit={savePerson} />;
  return (
    <EditScreenLoader query={siblingQuery} title={t('newTitle.student')}>
      {(sibling) => <PersonForm kind={kind} sibling={sibling} onSubmit={savePerson} />}
    </EditScreenLoader>
  );
}
