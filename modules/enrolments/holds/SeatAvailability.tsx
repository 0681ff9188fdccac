import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Card } from '@/common/components/layout/Card';
import { useDescribeHold } from './useDescribeHold';
import type { WaitingListJoining } from './useJoinWaitingList';
import { useSeatHolds } from './useSeatHolds';

interface SeatAvailabilityProps {
  schoolClass: Schemas['ClassSummary'];
  studentId: string | undefined;
  /** Renders the control that takes a seat held for `holderName`. */
  renderOverride(holderName: string): ReactNode;
  joining: WaitingListJoining;
}

/** In the enrolment form: the student's hold in the class, or the waiting list when it is full. */
export function SeatAvailability(props: SeatAvailabilityProps): ReactElement | null {
  const { schoolClass, studentId, renderOverride, joining } = props;
  const { t } = useTranslation('seatHolds');
  const describeHold = useDescribeHold();
  const path = { id: schoolClass.id };
  // A colleague can take the last seat after the class was chosen.
  const { freeSeatCount, waitingCount } = useApiQuery('/classes/{id}', { path }).data ?? schoolClass;
  const { items } = useSeatHolds({ classId: schoolClass.id });
  const ownHold = items.find((hold) => hold.studentId === studentId);
  const lastHolder = items.filter(({ kind, status }) => kind === 'waiting_list' && status === 'held').at(-1);

  if (ownHold?.status === 'held') {
    return <Notice tone="success" message={`${t(`form.${ownHold.kind}`)} ${describeHold(ownHold)}.`} />;
  }
  if (freeSeatCount > 0) return null;

  const joinAction = studentId
    ? {
        label: t('form.join'),
        isLoading: joining.isPending,
        needsConnection: true,
        onPress: () => joining.joinList({ classId: schoolClass.id, studentId }),
      }
    : undefined;
  return (
    <>
      {ownHold?.status === 'waiting' ? (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          message={t('form.waiting', { position: ownHold.position })}
        />
      ) : (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          message={t('form.full', { position: waitingCount + 1 })}
          action={joinAction}
        />
      )}
      {lastHolder && <Card>{renderOverride(lastHolder.studentName)}</Card>}
    </>
  );
}
