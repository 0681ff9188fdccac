import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { showToast } from '@/common/feedback/toastStore';
import { useSession } from '@/common/session/useSession';
import { useLanguage } from '@/i18n';
import { UnitForm } from '../components/UnitForm';
import { toUnitFormValues, type UnitInput } from '../validation/unitForm';

export function NewUnitScreen(): ReactElement {
  const { t } = useTranslation('units');
  const { countryCode, timeZone, currency } = useSession().unit;
  const language = useLanguage();
  const createUnit = useApiMutation('post', '/units');

  async function saveUnit(body: UnitInput): Promise<void> {
    const unit = await createUnit.mutateAsync({ body });
    showToast(t('created', { name: unit.name }));
    router.replace(`/units/${unit.id}`);
  }

  return (
    <UnitForm
      title={t('newTitle')}
      defaultValues={toUnitFormValues({ countryCode, timeZone, currency, language })}
      onSubmit={saveUnit}
    />
  );
}
