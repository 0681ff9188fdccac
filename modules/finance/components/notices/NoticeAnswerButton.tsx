import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';

interface NoticeAnswerButtonProps {
  notice: Schemas['PaymentNotice'];
  answer: 'decline' | 'close';
  onAnswered(): void;
}

/** Answers a notice without recording money, after a confirmation. */
export function NoticeAnswerButton({ notice, answer, onAnswered }: NoticeAnswerButtonProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const answerNotice = useApiMutation('post', `/payment-notices/{id}/${answer}`, {
    onSuccess: onAnswered,
    onError: showErrorToast,
  });

  async function confirmAnswer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${answer}.title`),
      message: t(`${answer}.message`, { name: notice.payerName, amount: formatMoney(notice.amount) }),
      confirmLabel: t(`${answer}.action`),
      isDestructive: answer === 'decline',
    });
    if (isConfirmed) answerNotice.mutate({ path: { id: notice.id } });
  }

  return (
    <Button
      label={t(`${answer}.action`)}
      variant="text"
      size="small"
      grows
      needsConnection
      isLoading={answerNotice.isPending}
      onPress={confirmAnswer}
    />
  );
}
