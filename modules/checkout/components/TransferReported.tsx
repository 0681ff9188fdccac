import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { TransferDetails } from './TransferDetails';
import { TransferNotices } from './TransferNotices';

/** Every selected installment is reported. The details stay available to a payer who reported before paying. */
export function TransferReported({ checkout }: { checkout: Schemas['Checkout'] }): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const details = useDisclosure();
  return (
    <ScrollScreen
      title={t('pay.title')}
      isModal
      footer={<Button label={t('common:done')} onPress={goBack} />}
    >
      <Card>
        <Column align="center" gap="sm" role="alert">
          <IconTile icon="checkmark" tone="success" size="large" />
          <Text variant="headline" align="center">
            {t('transfer.reported')}
          </Text>
          <Text variant="detail" color="secondaryText" align="center">
            {t('transfer.reportedHint')}
          </Text>
        </Column>
        <TransferNotices notices={checkout.notices} isReported />
      </Card>
      {details.isOpen ? (
        <TransferDetails checkout={checkout} />
      ) : (
        <Button label={t('transfer.showDetails')} variant="text" onPress={details.open} />
      )}
    </ScrollScreen>
  );
}
