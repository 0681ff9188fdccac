import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { StateMessage } from '@/common/feedback/StateMessage';

export function BalanceRefusal({ error, payerId }: { error: unknown; payerId: string }): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <StateMessage
      illustration={<IconTile icon="wallet-outline" tone="warning" size="large" />}
      title={t('anonymize.balanceTitle')}
      message={getErrorMessage(error)}
      action={
        <Button
          label={t('anonymize.openAccount')}
          variant="tonal"
          onPress={() => router.replace(`/payers/${payerId}`)}
        />
      }
    />
  );
}
