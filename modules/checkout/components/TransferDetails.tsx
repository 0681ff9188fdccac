import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { showToast } from '@/common/feedback/toastStore';
import { spacing } from '@/common/theme';

const QR_CODE_SIZE = 184;

function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation('checkout');
  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast(t('transfer.copied'));
  }
  return <Button label={label} icon="copy-outline" variant="tonal" size="small" onPress={copyText} />;
}

export function TransferDetails({ checkout }: { checkout: Schemas['Checkout'] }): ReactElement {
  const { t } = useTranslation('checkout');
  const { pixCode, transferInstructions } = checkout;
  if (!pixCode && !transferInstructions) return <Notice message={t('transfer.noDetails')} />;
  return (
    <>
      {pixCode ? (
        <Card>
          <Text variant="section" role="heading">
            Pix
          </Text>
          <CopyButton label={t('transfer.copyPix')} text={pixCode} />
          <Column align="center" accessible role="img" aria-label={t('transfer.qrCode')}>
            <QRCode value={pixCode} size={QR_CODE_SIZE} quietZone={spacing.md} />
          </Column>
          <Text variant="secondary" color="secondaryText" align="center">
            {t('transfer.pixHint')}
          </Text>
        </Card>
      ) : null}
      {transferInstructions ? (
        <Card>
          <Text variant="section" role="heading">
            {t('transfer.bankTransfer')}
          </Text>
          <Text variant="detail" selectable>
            {transferInstructions}
          </Text>
          <CopyButton label={t('transfer.copyDetails')} text={transferInstructions} />
        </Card>
      ) : null}
    </>
  );
}
