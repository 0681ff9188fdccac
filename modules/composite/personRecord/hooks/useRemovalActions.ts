import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import type { SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { describeDeparture } from '@/modules/enrolments';

/** Archive and, when the server would really delete the person, Delete. */
export function useRemovalActions(person: Schemas['Person'], isMenuOpen: boolean): (SheetAction | false)[] {
  const { t } = useTranslation(['people', 'common']);
  const confirm = useConfirm();
  const name = person.fullName;
  const input = { path: { id: person.id } };
  const preview = useApiQuery('/people/{id}/deletion-preview', input, { enabled: isMenuOpen }).data;
  const archival = useApiMutation('post', '/people/{id}/archive');
  const deletion = useApiMutation('delete', '/people/{id}');

  async function fetchArchivalMessage(): Promise<string> {
    if (person.kind === 'student') {
      const { settlements } = await requestApi('post', '/students/{id}/departure-preview', input);
      return describeDeparture(settlements) || t('archival.student');
    }
    const { items } = await requestApi('get', '/classes', {
      query: { teacherId: person.id, status: 'open' },
    });
    if (items.length === 0) return t('archival.teacher');
    const classNames = items.map((schoolClass) => schoolClass.name).join(', ');
    return t('departure.teacher', { count: items.length, classNames });
  }

  async function archivePerson(): Promise<void> {
    const message = await fetchArchivalMessage();
    const title = t('departure.title', { name });
    if (!(await confirm({ title, message, confirmLabel: t('departure.confirm'), isDestructive: true })))
      return;
    await archival.mutateAsync(input);
    showToast(t('toasts.archived', { name }));
  }

  async function deletePerson(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A record that a colleague added since the preview makes the outcome `archived`.
    const { outcome } = await deletion.mutateAsync(input);
    showToast(t(`toasts.${outcome}`, { name }));
    goBack();
  }

  return [
    !person.archivedAt && {
      label: t('departure.confirm'),
      description: t('archival.description'),
      icon: 'archive-outline',
      needsConnection: true,
      onPress: () => archivePerson().catch(showErrorToast),
    },
    preview?.isDeletable === true && {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: () => deletePerson().catch(showErrorToast),
    },
  ];
}
