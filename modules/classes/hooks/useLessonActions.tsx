import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { CancelLessonSheet } from '../components/calendar/CancelLessonSheet';
import { LessonFormSheet } from '../components/calendar/LessonFormSheet';

type Lesson = Schemas['Lesson'];
type SheetName = 'menu' | 'move' | 'substitute' | 'cancel';

interface LessonActions {
  /** Undefined unless the user may change lessons. */
  openActions: ((lesson: Lesson) => void) | undefined;
  /** Render it once in the screen, outside any virtualized list. */
  sheet: ReactNode;
}

/** The menu that moves, cancels or restores a lesson, or gives it a substitute. */
export function useLessonActions(): LessonActions {
  const { t } = useTranslation('classes');
  const { hasPermission } = usePermissions();
  const { formatRelativeDate } = useFormatter();
  const [openSheet, setOpenSheet] = useState<{ name: SheetName; lesson: Lesson } | null>(null);
  const updateLesson = useApiMutation('patch', '/lessons/{id}');
  const restoreLesson = useApiMutation('post', '/lessons/{id}/restore', {
    onSuccess: () => showToast(t('calendar.restore.done')),
    onError: showErrorToast,
  });
  const closeSheet = (): void => setOpenSheet(null);

  function listActions(lesson: Lesson): SheetAction[] {
    const createOpener = (name: SheetName) => () => setOpenSheet({ name, lesson });
    const actionByName: Record<Schemas['LessonAction'], SheetAction> = {
      move: { label: t('calendar.move.title'), icon: 'calendar-outline', onPress: createOpener('move') },
      substitute: {
        label: t('calendar.substitute.title'),
        description: t('calendar.substitute.description', { name: lesson.teacherName }),
        icon: 'swap-horizontal-outline',
        onPress: createOpener('substitute'),
      },
      cancel: {
        label: t('calendar.cancel.title'),
        icon: 'close-circle-outline',
        isDestructive: true,
        // A private lesson's package asks who cancels, which decides whether the hours are used.
        onPress:
          lesson.isPrivate && lesson.status === 'scheduled'
            ? () => router.push(`/hour-packages/${lesson.classId}?cancelLessonId=${lesson.id}`)
            : createOpener('cancel'),
      },
      restore: {
        label: t('calendar.restore.title'),
        icon: 'arrow-undo-outline',
        onPress: () => restoreLesson.mutate({ path: { id: lesson.id } }),
      },
    };
    return lesson.allowedActions.flatMap((name) => actionByName[name] ?? []);
  }

  function renderSheet(name: SheetName, lesson: Lesson): ReactNode {
    const time = `${formatRelativeDate(lesson.date)}, ${lesson.start}–${lesson.end}`;
    const subtitle = joinDetails(lesson.className, time);
    if (name === 'menu') {
      return (
        <ActionSheet
          title={lesson.className}
          subtitle={time}
          actions={listActions(lesson)}
          onClose={closeSheet}
        />
      );
    }
    if (name === 'cancel')
      return <CancelLessonSheet lesson={lesson} subtitle={subtitle} onClose={closeSheet} />;
    return (
      <LessonFormSheet
        title={t(`calendar.${name}.title`)}
        subtitle={subtitle}
        submitLabel={t(`calendar.${name}.submit`)}
        fields={name === 'move' ? 'time' : 'teacher'}
        lesson={lesson}
        onClose={closeSheet}
        onSubmit={async (_input, changes) => {
          if (!changes) return closeSheet();
          await updateLesson.mutateAsync({ path: { id: lesson.id }, body: changes });
          showToast(t(`calendar.${name}.done`));
          closeSheet();
        }}
      />
    );
  }

  return {
    openActions: hasPermission('classes.manage')
      ? (lesson) => setOpenSheet({ name: 'menu', lesson })
      : undefined,
    sheet: openSheet && renderSheet(openSheet.name, openSheet.lesson),
  };
}
