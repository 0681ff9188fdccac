import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useCourseStatus } from '../hooks/useCourseStatus';

const statusActions = [
  { action: 'publish', icon: 'business-outline' },
  { action: 'unpublish', icon: 'business-outline' },
  { action: 'restore', icon: 'arrow-undo-outline' },
  { action: 'archive', icon: 'archive-outline' },
] as const;

export function CourseMenu({ course }: { course: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const menu = useDisclosure();
  const { changeStatus } = useCourseStatus(course);
  const { id, allowedActions } = course;

  const actions: SheetAction[] = [
    {
      label: t('actions.copy'),
      description: t('actions.copyHint'),
      icon: 'copy-outline',
      onPress: () => router.push(`/courses/new?copiedFromCourseId=${id}`),
    },
    ...statusActions
      .filter(({ action }) => allowedActions.includes(action))
      .map(({ action, icon }) => ({
        label: t(`actions.${action}`),
        icon,
        isDestructive: action === 'archive',
        needsConnection: true,
        onPress: () => changeStatus(action),
      })),
  ];

  return (
    <>
      {allowedActions.includes('edit') && (
        <IconButton
          icon="create-outline"
          label={t('form.editTitle')}
          onPress={() => router.push(`/courses/${id}/edit`)}
        />
      )}
      {allowedActions.includes('copy') && (
        <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      )}
      {menu.isOpen && <ActionSheet title={course.name} actions={actions} onClose={menu.close} />}
    </>
  );
}
