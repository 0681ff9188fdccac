import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { StateMessage } from '@/common/feedback/StateMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { useShareReceipt } from '@/modules/finance';
import type { OnlinePayment, PaymentOutcome } from '../hooks/useOnlinePayment';

const appearances = {
  confirming: { icon: 'hourglass-outline', tone: 'primary' },
  paid: { icon: 'checkmark', tone: 'success' },
  alreadyPaid: { icon: 'checkmark', tone: 'success' },
  cancelled: { icon: 'receipt-outline', tone: 'neutral' },
  refused: { icon: 'close', tone: 'error' },
  unknown: { icon: 'help-outline', tone: 'warning' },
  inProgress: { icon: 'hourglass-outline', tone: 'warning' },
} as const;

interface PaymentResultProps {
  state: PaymentOutcome | 'confirming';
  payment: OnlinePayment;
  studentName: string;
}

export function PaymentResult({ state, payment, studentName }: PaymentResultProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common', 'finance']);
  const { formatMoney } = useFormatter();
  const { shareReceipt, isSharing } = useShareReceipt();
  const { amount, paymentId, surplusAmount } = payment.charge ?? {};
  const message = surplusAmount
    ? t('pay.paidTwice', { amount: formatMoney(surplusAmount) })
    : t(`pay.${state}.message`, { amount: amount && formatMoney(amount) });

  function renderFooter(): ReactElement {
    if (state === 'confirming')
      return <Button label={t('pay.confirming.title')} isLoading onPress={payment.checkOutcome} />;
    if (state === 'refused') return <Button label={t('common:retry')} onPress={payment.reset} />;
    if (state === 'unknown')
      return <Button label={t('pay.checkAgain')} needsConnection onPress={payment.checkOutcome} />;
    return <Button label={t('common:done')} onPress={goBack} />;
  }

  return (
    <ScrollScreen title={t('pay.title')} isModal footer={renderFooter()}>
      <StateMessage
        illustration={<IconTile {...appearances[state]} size="large" />}
        title={t(`pay.${state}.title`)}
        message={message}
        action={
          paymentId ? (
            <Button
              label={t('finance:receipt.share')}
              icon="share-outline"
              variant="tonal"
              isLoading={isSharing}
              onPress={() => shareReceipt(paymentId, studentName)}
            />
          ) : null
        }
      />
    </ScrollScreen>
  );
}
