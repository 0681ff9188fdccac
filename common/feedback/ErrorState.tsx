import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/ApiError';
import { IconTile } from '../components/content/IconTile';
import { Button } from '../components/controls/Button';
import { getErrorMessage } from './getErrorMessage';
import { StateMessage } from './StateMessage';

const appearances = {
  network: { icon: 'cloud-offline-outline', tone: 'warning' },
  timeout: { icon: 'hourglass-outline', tone: 'warning' },
  not_found: { icon: 'help-outline', tone: 'neutral' },
  other: { icon: 'alert-outline', tone: 'error' },
} as const;

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const kind =
    (['network', 'timeout', 'not_found'] as const).find((code) => hasErrorCode(error, code)) ?? 'other';
  return (
    <StateMessage
      illustration={<IconTile {...appearances[kind]} size="large" />}
      title={t(`errorTitles.${kind}`)}
      message={getErrorMessage(error)}
      action={<Button label={t('retry')} icon="refresh" variant="tonal" onPress={onRetry} />}
    />
  );
}
