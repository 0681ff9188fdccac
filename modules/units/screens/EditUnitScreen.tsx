import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { reloadUser } from '@/common/session/sessionActions';
import { UnitForm } from '../components/UnitForm';
import { toUnitFormValues, type UnitInput } from '../validation/unitForm';

export function EditUnitScreen(): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const unitQuery = useApiQuery('/units/{id}', { path: { id } });
  const updateUnit = useApiMutation('patch', '/units/{id}');

  async function saveUnit(_input: UnitInput, changes: FormChanges<UnitInput>): Promise<void> {
    if (changes) await updateUnit.mutateAsync({ path: { id }, body: changes });
    // The session holds the active unit's name, currency and time zone.
    reloadUser().catch(showErrorToast);
    showToast(t('common:saved'));
    goBack();
  }

  return (
    <EditScreenLoader query={unitQuery} title={t('editTitle')}>
      {(unit) => (
        <UnitForm
          title={t('editTitle')}
          defaultValues={toUnitFormValues(unit)}
          isCurrencyLocked={unit.isCurrencyLocked}
          onSubmit={saveUnit}
        />
      )}
    </EditScreenLoader>
  );
}
