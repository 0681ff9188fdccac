import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { playSelectionHaptic, playSuccessHaptic } from '@/common/feedback/haptics';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import type { Attendee } from '../attendees';
import type { Mark } from '../marks';
import { enqueueAttendance, saveDraftMark } from '../offline/outboxActions';

type RosterStudent = Schemas['RosterStudent'];

export interface RosterActions {
  /** The students for whom the lesson counts and who have no mark. */
  unmarkedStudents: RosterStudent[];
  /** `unmarkedStudents` and the guests without a mark, whom `submitRestAsPresent` marks. */
  unmarkedAttendees: Attendee[];
  /** True before the lesson's day, when it counts only for the students who are marked. */
  isFuture: boolean;
  isSubmitting: boolean;
  /** Keeps its identity between renders. */
  selectMark(attendee: Attendee, mark: Mark | null): void;
  /** A student with a reported absence is marked absent instead. */
  submitRestAsPresent(): void;
  submitWithUnmarked(): Promise<void>;
}

export function useRosterActions(roster: Schemas['Roster']): RosterActions {
  const { t } = useTranslation(['attendance', 'common']);
  const { getToday } = useFormatter();
  const { user } = useSession();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, className, date } = roster;
  const isFuture = date > getToday() && roster.status !== 'held';
  const unmarkedStudents = isFuture ? [] : roster.students.filter(({ mark, joinedOn }) => !mark && !joinedOn);
  const unmarkedGuests = isFuture ? [] : roster.guests.filter(({ mark }) => !mark);
  const unmarkedAttendees = [...unmarkedStudents, ...unmarkedGuests];
  const reportStorageFailure = useCallback(() => showToast(t('storageFailed'), 'error'), [t]);

  const selectMark = useCallback(
    (attendee: Attendee, mark: Mark | null) => {
      playSelectionHaptic();
      saveDraftMark(user, { id, className, date }, attendee, mark).catch(reportStorageFailure);
    },
    [user, id, className, date, reportStorageFailure],
  );

  const submission = useMutation({
    async mutationFn(remainingAttendees: Attendee[]) {
      await enqueueAttendance(user, roster, remainingAttendees);
      playSuccessHaptic();
      showToast(t(isOnline ? 'saved' : 'savedOffline'));
      goBack();
    },
    onError: reportStorageFailure,
  });

  async function submitWithUnmarked(): Promise<void> {
    // An unmarked guest counts in no figure, so only unmarked students need the question.
    const isConfirmed =
      unmarkedStudents.length === 0 ||
      (await confirm({
        title: t('unmarked.title', { count: unmarkedStudents.length }),
        message: t('unmarked.notice', { count: unmarkedStudents.length }),
        confirmLabel: t('common:save'),
      }));
    if (isConfirmed) submission.mutate([]);
  }

  return {
    unmarkedStudents,
    unmarkedAttendees,
    isFuture,
    isSubmitting: submission.isPending,
    selectMark,
    submitRestAsPresent: () => submission.mutate(unmarkedAttendees),
    submitWithUnmarked,
  };
}
