import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { ReauthenticationStep } from '../components/ReauthenticationStep';
import { RecoveryCodesStep } from '../components/RecoveryCodesStep';

export function RecoveryCodesScreen(): ReactElement {
  const { t } = useTranslation('security');
  // With gcTime 0, the query client drops the password and the codes when the screen closes.
  const replaceCodes = useApiMutation('post', '/auth/two-factor/recovery-codes', { gcTime: 0 });
  if (replaceCodes.data) return <RecoveryCodesStep recoveryCodes={replaceCodes.data.recoveryCodes} />;
  return (
    <ReauthenticationStep
      title={t('recovery.title')}
      explanation={t('recovery.replaceExplanation')}
      needsCode
      onSubmit={(body) => replaceCodes.mutateAsync({ body })}
    />
  );
}
