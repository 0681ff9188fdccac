import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { formatDuration } from '@/common/format/duration';
import { usePermissions } from '@/common/session/usePermissions';
import { useLessonFormatter } from '../hooks/useLessonFormatter';
import { CancelPrivateLessonSheet, RequestCancellationSheet } from './CancelLessonSheets';
import { MoveLessonSheet } from './MoveLessonSheet';
import { BookedLessonRow, PastLessonRow } from './PrivateLessonRow';

type PrivateLesson = Schemas['PrivateLesson'];

const PAGE_SIZE = 20;

/** The booked lessons and the history. The route's `cancelLessonId` opens the cancellation of that lesson. */
export function PackageLessons({ hourPackage }: { hourPackage: Schemas['HourPackage'] }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonTime } = useLessonFormatter();
  const { hasPermission } = usePermissions();
  const isStaff = hasPermission('privateLessons.manage');
  const { cancelLessonId } = useLocalSearchParams<{ cancelLessonId?: string }>();
  const [openSheet, setOpenSheet] = useState<{ name: 'menu' | 'move'; lesson: PrivateLesson } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const path = { id: hourPackage.id };
  const booked = useApiList('/hour-packages/{id}/lessons', { path, query: { group: 'booked' } });
  const history = useApiList('/hour-packages/{id}/lessons', {
    path,
    query: { group: 'history', limit: PAGE_SIZE },
  });
  const waiver = useApiMutation('post', '/private-lessons/{id}/waive', {
    onSuccess: ({ minutes }) => showToast(t('lesson.waived', { duration: formatDuration(minutes) })),
    onError: showErrorToast,
  });
  const cancelledLesson = booked.items.find(
    ({ id, packageActions }) => id === cancelLessonId && packageActions.includes('cancel'),
  );
  const CancelSheet = isStaff ? CancelPrivateLessonSheet : RequestCancellationSheet;

  function openMove(lesson: PrivateLesson): void {
    if (isStaff) setOpenSheet({ name: 'move', lesson });
    else
      router.push(`/hour-packages/${hourPackage.id}/request?lessonId=${lesson.id}&minutes=${lesson.minutes}`);
  }

  function listActions(lesson: PrivateLesson): SheetAction[] {
    const actionByName: Record<Schemas['PrivateLessonAction'], SheetAction> = {
      move: { label: t('lesson.moveAction'), icon: 'calendar-outline', onPress: () => openMove(lesson) },
      cancel: {
        label: t('cancel.title'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => router.setParams({ cancelLessonId: lesson.id }),
      },
      waive: {
        label: t('lesson.waive'),
        description: t('lesson.waiveHint'),
        icon: 'arrow-undo-outline',
        onPress: () => waiver.mutate({ path: { id: lesson.id } }),
      },
    };
    const actions = lesson.packageActions.flatMap((name) => actionByName[name] ?? []);
    if (!hasPermission('attendance.record') || lesson.status === 'cancelled') return actions;
    const onPress = (): void => router.push(`/lessons/${lesson.id}`);
    return [{ label: t('lesson.open'), icon: 'checkmark-done-outline', onPress }, ...actions];
  }

  function createMenuOpener(lesson: PrivateLesson): (() => void) | undefined {
    return listActions(lesson).length > 0 ? () => setOpenSheet({ name: 'menu', lesson }) : undefined;
  }

  return (
    <>
      {hourPackage.remainingMinutes > 0 && (
        <Section title={t('sections.booked')}>
          <QueryView query={booked.query} skeleton={[2]}>
            {() => (
              <RowGroup>
                {booked.items.length === 0 && (
                  <ListRow
                    title={t('sections.noneBooked')}
                    subtitle={t('sections.noneBookedHint')}
                    lineCount={2}
                  />
                )}
                {booked.items.map((lesson) => (
                  <BookedLessonRow
                    key={lesson.id}
                    lesson={lesson}
                    onPress={createMenuOpener(lesson)}
                    onMove={() => openMove(lesson)}
                  />
                ))}
              </RowGroup>
            )}
          </QueryView>
          <LoadMoreButton list={booked} />
        </Section>
      )}
      {history.firstPage?.items.length !== 0 && (
        <Section title={t('sections.history')}>
          <QueryView query={history.query} skeleton={[3]}>
            {() => (
              <RowGroup>
                {history.items.map((lesson) => (
                  <PastLessonRow key={lesson.id} lesson={lesson} onPress={createMenuOpener(lesson)} />
                ))}
              </RowGroup>
            )}
          </QueryView>
          <LoadMoreButton list={history} />
        </Section>
      )}
      {openSheet?.name === 'menu' && (
        <ActionSheet
          title={formatLessonTime(openSheet.lesson)}
          subtitle={hourPackage.studentName}
          actions={listActions(openSheet.lesson)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'move' && <MoveLessonSheet lesson={openSheet.lesson} onClose={closeSheet} />}
      {cancelledLesson && (
        <CancelSheet
          lesson={cancelledLesson}
          noticeHours={hourPackage.cancellationNoticeHours}
          onClose={() => router.setParams({ cancelLessonId: undefined })}
        />
      )}
    </>
  );
}
