import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

interface MoveActionsProps {
  move: Schemas['StudentMoveDetail'];
  /** The record that accepting continues. */
  existingStudentId?: string;
  onDecline(): void;
}

export function MoveActions({ move, existingStudentId, onDecline }: MoveActionsProps): ReactElement {
  const { t } = useTranslation('studentMoves');
  const confirm = useConfirm();
  const acceptMove = useApiMutation('post', '/student-moves/{id}/accept');
  const withdrawMove = useApiMutation('post', '/student-moves/{id}/withdraw');
  const path = { id: move.id };
  const values = { name: move.studentName, unit: move.unitName, toUnit: move.toUnitName };

  function confirmAction(action: 'accept' | 'withdraw'): Promise<boolean> {
    return confirm({
      title: t(`${action}.question`, values),
      message: t(`${action}.effect`, values),
      confirmLabel: t(`${action}.answer`),
    });
  }

  async function requestAcceptance(): Promise<void> {
    if (!(await confirmAction('accept'))) return;
    const { studentId } = await acceptMove.mutateAsync({ path, body: { existingStudentId } });
    showToast(t('accept.done', values));
    router.replace(`/people/${studentId}`);
  }

  async function requestWithdrawal(): Promise<void> {
    if (!(await confirmAction('withdraw'))) return;
    await withdrawMove.mutateAsync({ path });
    showToast(t('withdraw.done'));
  }

  return (
    <Row gap="sm" align="stretch" wraps>
      {move.allowedActions.includes('withdraw') && (
        <Button
          label={t('withdraw.label')}
          variant="tonal"
          grows
          needsConnection
          isLoading={withdrawMove.isPending}
          onPress={() => void requestWithdrawal().catch(showErrorToast)}
        />
      )}
      {move.allowedActions.includes('decline') && (
        <Button label={t('decline.label')} variant="tonal" grows needsConnection onPress={onDecline} />
      )}
      {move.allowedActions.includes('accept') && (
        <Button
          label={t('accept.label')}
          grows
          needsConnection
          isLoading={acceptMove.isPending}
          onPress={() => void requestAcceptance().catch(showErrorToast)}
        />
      )}
    </Row>
  );
}
