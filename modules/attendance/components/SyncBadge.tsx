import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/common/components/content/Badge';
import type { Tone } from '@/common/theme';
import type { SyncState } from '../offline/applyOutbox';

const toneBySyncState: Record<SyncState, Tone> = {
  notTaken: 'neutral',
  draft: 'info',
  waiting: 'warning',
  synced: 'success',
  refused: 'error',
};

export function SyncBadge({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation('attendance');
  return <Badge tone={toneBySyncState[state]} label={t(`syncStates.${state}`)} />;
}
