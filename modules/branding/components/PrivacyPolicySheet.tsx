import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireHttpsUrl } from '@/common/forms/validation';

const policySchema = z.object({ ownPrivacyPolicyUrl: allowBlank(requireHttpsUrl()) });

export function PrivacyPolicySheet({ url, onClose }: { url: string | null; onClose(): void }): ReactElement {
  const { t } = useTranslation('branding');
  const updateBranding = useApiMutation('patch', '/branding', { onSuccess: onClose });
  const form = useAppForm({
    schema: policySchema,
    defaultValues: { ownPrivacyPolicyUrl: url ?? '' },
    onSubmit: async (body, changes) => (changes ? updateBranding.mutateAsync({ body }) : onClose()),
  });
  return (
    <FormSheet form={form} title={t('policy.title')} onClose={onClose} needsConnection>
      <TextField
        control={form.control}
        name="ownPrivacyPolicyUrl"
        label={t('policy.link')}
        hint={t('policy.hint')}
        kind="url"
        autoFocus
      />
    </FormSheet>
  );
}
