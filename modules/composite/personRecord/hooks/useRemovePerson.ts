import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { listSeatClassNames } from '@/modules/enrolments';

async function fetchCurrentClassNames({ id, kind }: Schemas['Person']): Promise<string[]> {
  if (kind === 'teacher') {
    const classes = await requestApi('get', '/classes', { query: { teacherId: id, status: 'open' } });
    return classes.items.map((schoolClass) => schoolClass.name);
  }
  const enrolments = await requestApi('get', '/enrolments', { query: { studentId: id, status: 'active' } });
  return listSeatClassNames(enrolments.items);
}

/** Returns a function that deletes or archives the person, after stating the effect on their classes. */
export function useRemovePerson(person: Schemas['Person']): () => Promise<void> {
  const { t } = useTranslation(['people', 'common']);
  const confirm = useConfirm();
  const name = person.fullName;
  const deletePerson = useApiMutation('delete', '/people/{id}');

  function confirmRemoval(classNames: string[]): Promise<boolean> {
    if (classNames.length === 0) {
      return confirm({
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
    }
    return confirm({
      title: t('departure.title', { name }),
      message: t(`departure.${person.kind}`, { count: classNames.length, classNames: classNames.join(', ') }),
      confirmLabel: t('departure.confirm'),
      isDestructive: true,
    });
  }

  async function removePerson(): Promise<void> {
    if (!(await confirmRemoval(await fetchCurrentClassNames(person)))) return;
    const { outcome } = await deletePerson.mutateAsync({ path: { id: person.id } });
    showToast(t(`toasts.${outcome}`, { name }));
    goBack();
  }

  return () => removePerson().catch(showErrorToast);
}
