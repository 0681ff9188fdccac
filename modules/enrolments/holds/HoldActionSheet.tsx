import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import type { HoldMutations } from './useHoldMutations';

interface HoldActionSheetProps {
  hold: Schemas['SeatHold'];
  /** They belong to the list, which outlives this sheet. */
  mutations: HoldMutations;
  onExtend(): void;
  onClose(): void;
}

export function HoldActionSheet({ hold, mutations, onExtend, onClose }: HoldActionSheetProps): ReactElement {
  const { t } = useTranslation('seatHolds');
  const { id, kind, status, position, classId, studentId } = hold;
  const isAllowed = (action: Schemas['SeatHoldAction']): boolean => hold.allowedActions.includes(action);
  const actions: (SheetAction | false)[] = [
    isAllowed('enrol') && {
      label: t('actions.enrol'),
      icon: 'person-add-outline',
      onPress: () => router.push(`/enrolments/new?classId=${classId}&studentId=${studentId}`),
    },
    isAllowed('accept') &&
      kind === 'renewal' && {
        label: t('actions.answer'),
        icon: 'checkmark-circle-outline',
        onPress: () => router.push(`/seat-holds/${id}`),
      },
    isAllowed('extend') && {
      label: t(status === 'held' ? 'actions.extend' : 'actions.reopen'),
      icon: 'time-outline',
      onPress: onExtend,
    },
    isAllowed('prioritize') &&
      position !== 1 && {
        label: t('actions.prioritize'),
        icon: 'arrow-up-outline',
        needsConnection: true,
        onPress: () => mutations.prioritizeHold(hold),
      },
    isAllowed('rejoin') && {
      label: t('actions.rejoin'),
      icon: 'hourglass-outline',
      needsConnection: true,
      onPress: () => mutations.rejoinList(hold),
    },
    isAllowed('withdraw') && {
      label: t(kind === 'renewal' && status === 'held' ? 'actions.withdraw' : 'actions.remove'),
      icon: 'close-circle-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: () => mutations.withdrawHold(hold),
    },
  ];
  return (
    <ActionSheet title={hold.studentName} subtitle={hold.className} actions={actions} onClose={onClose} />
  );
}
