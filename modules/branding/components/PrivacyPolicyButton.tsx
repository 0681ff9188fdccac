import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { useServerStore } from '@/common/server/serverStore';

/** Opens the selected server's policy before sign-in. */
export function PrivacyPolicyButton(): ReactElement | null {
  const { t } = useTranslation('branding');
  const openUrl = useOpenUrl();
  const url = useServerStore(({ info }) => info?.privacyPolicyUrl);
  if (!url) return null;
  return <Button variant="text" size="small" label={t('policy.title')} onPress={() => openUrl(url)} />;
}
