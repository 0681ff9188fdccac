import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { useShareDownload } from '@/common/api/useShareDownload';
import type { SheetAction } from '@/common/components/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

/** The export and anonymize entries of a person's action sheet. */
export function usePrivacyActions(person: Schemas['Person']): (SheetAction | false)[] {
  const { t } = useTranslation('privacy');
  const confirm = useConfirm();
  const { shareDownload } = useShareDownload();
  const anonymizePerson = useApiMutation('post', '/people/{id}/anonymize', {
    onSuccess: () => showToast(t('anonymize.done')),
    onError: showErrorToast,
  });
  const input = { path: { id: person.id } };

  async function confirmAnonymization(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('anonymize.title', { name: person.fullName }),
      message: t('anonymize.message'),
      confirmLabel: t('anonymize.action'),
      isDestructive: true,
    });
    if (isConfirmed) anonymizePerson.mutate(input);
  }

  return [
    {
      label: t('export.action'),
      description: t('export.hint'),
      icon: 'download-outline',
      needsConnection: true,
      onPress: () => shareDownload('/people/{id}/export', input, `${person.fullName}.zip`),
    },
    person.archivedAt !== null &&
      !person.anonymizedAt && {
        label: t('anonymize.action'),
        description: t('anonymize.hint'),
        icon: 'eye-off-outline',
        isDestructive: true,
        needsConnection: true,
        onPress: confirmAnonymization,
      },
  ];
}
