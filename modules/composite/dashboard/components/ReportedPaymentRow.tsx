import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { openInUnit } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { ReportedTransferSheet } from '@/modules/finance';

type ReportedPayment = Extract<Schemas['PendingRequest'], { kind: 'payment' }>;

/** Opens the transfer's review. From the network view it opens the invoice, inside the unit. */
export function ReportedPaymentRow({ request }: { request: ReportedPayment }): ReactElement {
  const { t } = useTranslation(['dashboard', 'checkout']);
  const { formatMoney } = useFormatter();
  const isNetwork = useSession().audience === 'network';
  const isNarrow = useIsNarrowScreen();
  const sheet = useDisclosure();
  const { id, invoiceId, unitId, unitName, payerName, currency } = request;
  const amount = formatMoney(request.amount, { currency });

  return (
    <>
      <ListRow
        title={payerName}
        subtitle={joinDetails(isNetwork && unitName, t('requests.reported', { amount }))}
        lineCount={2}
        leading={!isNarrow && <IconTile icon="cash-outline" tone="success" />}
        action={
          !isNetwork && (
            <Button label={t('checkout:pending.review')} variant="tonal" size="small" onPress={sheet.open} />
          )
        }
        onPress={isNetwork ? () => openInUnit(unitId, `/invoices/${invoiceId}`) : sheet.open}
      />
      {sheet.isOpen && <ReportedTransferSheet noticeId={id} onClose={sheet.close} />}
    </>
  );
}
