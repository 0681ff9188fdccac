import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { spacing } from '../../theme';
import { Card } from '../layout/Card';
import { Column } from '../layout/Layout';
import { Text } from './Text';

const QR_CODE_SIZE = 232;

interface QrCodeCardProps {
  url: string;
  /** Read by screen readers. */
  label: string;
  message: string;
  /** A short address to type, in place of `url`. */
  address?: string;
}

export function QrCodeCard({ url, label, message, address }: QrCodeCardProps): ReactElement {
  return (
    <Card>
      <Column gap="lg" align="center">
        <Text color="secondaryText" align="center">
          {message}
        </Text>
        <View accessible role="img" aria-label={label}>
          <QRCode value={url} size={QR_CODE_SIZE} quietZone={spacing.md} />
        </View>
        <Text variant={address ? 'section' : 'secondary'} align="center" selectable>
          {address ?? url}
        </Text>
      </Column>
    </Card>
  );
}
