import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

const changesByAction = {
  publish: { published: true },
  unpublish: { published: false },
  archive: { archived: true },
  restore: { archived: false },
};

interface CourseStatus {
  /** Asks before it withdraws the course. */
  changeStatus(action: keyof typeof changesByAction): Promise<void>;
  isPending: boolean;
}

export function useCourseStatus({ id, name }: Schemas['Course']): CourseStatus {
  const { t } = useTranslation('courses');
  const confirm = useConfirm();
  const { mutateAsync, isPending } = useApiMutation('patch', '/courses/{id}');

  async function changeStatus(action: keyof typeof changesByAction): Promise<void> {
    if (action === 'archive' || action === 'unpublish') {
      const isConfirmed = await confirm({
        title: t(`confirm.${action}`, { name }),
        message: t('confirm.message'),
        confirmLabel: t(`actions.${action}`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await mutateAsync({ path: { id }, body: changesByAction[action] }).then(
      () => showToast(t(`done.${action}`)),
      showErrorToast,
    );
  }

  return { changeStatus, isPending };
}
