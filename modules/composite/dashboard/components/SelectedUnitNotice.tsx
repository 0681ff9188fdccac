import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { showErrorToast } from '@/common/feedback/toastStore';
import { selectUnit } from '@/common/session/sessionActions';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';

/** Opening a record from the network view enters its unit, so a franchisor needs a visible way out. */
export function SelectedUnitNotice(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { hasPermission } = usePermissions();
  const { unit, audience } = useSession();
  if (!hasPermission('network.manage') || audience === 'network') return null;
  return (
    <Notice
      icon="business-outline"
      message={t('selectedUnit', { name: unit.name })}
      action={{ label: t('allUnits'), onPress: () => selectUnit(null).catch(showErrorToast) }}
    />
  );
}
