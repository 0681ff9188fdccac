import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { useDuplicateCheck } from '@/modules/merge';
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
  const duplicateCheck = useDuplicateCheck();

  function savePerson(input: PersonInput): Promise<void> {
    return duplicateCheck.submitRecord({
      async createRecord(allowDuplicate) {
        const person = await createPerson.mutateAsync({
          body: { ...input, kind, siblingId, allowDuplicate },
        });
        showToast(t('toasts.created', { name: person.fullName }));
        router.replace(`/people/${person.id}`);
      },
      selectExisting: ({ id }) => router.replace(`/people/${id}`),
    });
  }

  if (!siblingId) return <PersonForm kind={kind} duplicateCheck={duplicateCheck} onSubmit={savePerson} />;
  return (
    <EditScreenLoader query={siblingQuery} title={t('newTitle.student')}>
      {(sibling) => (
        <PersonForm kind={kind} sibling={sibling} duplicateCheck={duplicateCheck} onSubmit={savePerson} />
      )}
    </EditScreenLoader>
  );
}
