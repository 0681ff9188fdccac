import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

interface OfferAnswerProps {
  hold: Schemas['SeatOffer'];
  /** The offer on screen is out of date. */
  onRefused(): void;
}

export function OfferAnswer({ hold, onRefused }: OfferAnswerProps): ReactElement {
  const { t } = useTranslation('seatHolds');
  const confirm = useConfirm();
  const { id, offer, studentName: name, className } = hold;
  const refusal = hold.status === 'waiting' ? 'leave' : 'decline';

  function reportError(error: Error): void {
    showErrorToast(error);
    onRefused();
  }

  const acceptance = useApiMutation('post', '/seat-holds/{id}/accept', {
    onSuccess: () => showToast(t('done.accepted', { name, className })),
    onError: reportError,
  });
  const declining = useApiMutation('post', '/seat-holds/{id}/decline', { onError: reportError });
  const isPending = acceptance.isPending || declining.isPending;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${refusal}.title`),
      message: t(`${refusal}.message`),
      confirmLabel: t(`${refusal}.action`),
      isDestructive: true,
    });
    if (isConfirmed) declining.mutate({ path: { id } });
  }

  function acceptOffer({ agreedPlan, terms }: NonNullable<typeof offer>): void {
    const body = {
      expectedAmount: agreedPlan?.total ?? '0',
      expectedEnrolmentFee: terms.enrolmentFee ?? '0',
    };
    acceptance.mutate({ path: { id }, body });
  }

  return (
    <Column gap="sm">
      {offer && (
        <Button
          label={t('offer.accept')}
          isLoading={acceptance.isPending}
          disabled={isPending}
          needsConnection
          onPress={() => acceptOffer(offer)}
        />
      )}
      <Button
        label={t(`${refusal}.action`)}
        variant="tonal"
        isLoading={declining.isPending}
        disabled={isPending}
        needsConnection
        onPress={confirmDecline}
      />
    </Column>
  );
}
