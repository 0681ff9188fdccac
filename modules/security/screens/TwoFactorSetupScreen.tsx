import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { listSessions, setNeedsTwoFactorSetup } from '@/common/session/sessionStore';
import { AuthenticatorStep } from '../components/AuthenticatorStep';
import { ReauthenticationStep } from '../components/ReauthenticationStep';
import { RecoveryCodesStep } from '../components/RecoveryCodesStep';

export function TwoFactorSetupScreen(): ReactElement {
  const { t } = useTranslation('security');
  const isReplacing = useLocalSearchParams<{ mode?: string }>().mode === 'replace';
  // With gcTime 0, the query client drops the password, the key and the codes when the screen closes.
  const startSetup = useApiMutation('post', '/auth/two-factor/setup', { gcTime: 0 });
  const enableTwoFactor = useApiMutation('post', '/auth/two-factor/enable', { gcTime: 0 });

  async function confirmSetup(body: { code: string }): Promise<void> {
    await enableTwoFactor.mutateAsync({ body });
    for (const { user } of listSessions()) await setNeedsTwoFactorSetup(user.id, false);
  }

  if (enableTwoFactor.data) return <RecoveryCodesStep recoveryCodes={enableTwoFactor.data.recoveryCodes} />;
  if (startSetup.data) return <AuthenticatorStep setup={startSetup.data} onSubmit={confirmSetup} />;
  return (
    <ReauthenticationStep
      title={t('setup.title')}
      explanation={t(isReplacing ? 'setup.replaceExplanation' : 'setup.explanation')}
      needsCode={isReplacing}
      onSubmit={(body) => startSetup.mutateAsync({ body })}
    />
  );
}
