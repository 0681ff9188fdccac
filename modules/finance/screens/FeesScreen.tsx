import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireAmount, requireNumber } from '@/common/forms/validation';
import { useSaveSettings } from '@/modules/settings';
import { DiscountsSection } from '../components/billing/DiscountsSection';

const feesSchema = z.object({
  enrolmentFee: allowBlank(requireAmount({ allowsZero: true })),
  cancellationFeePct: allowBlank(requireNumber({ min: 0, max: 100, maxDecimals: 2 })),
});

function FeesForm({ settings }: { settings: Schemas['Settings'] }): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDecimalInput } = useFormatter();
  const saveSettings = useSaveSettings();
  const form = useAppForm({
    schema: feesSchema,
    defaultValues: {
      enrolmentFee: formatDecimalInput(settings.enrolmentFee),
      cancellationFeePct: formatDecimalInput(settings.cancellationFeePct),
    },
    onSubmit: saveSettings,
  });
  const { control } = form;

  return (
    <FormScreen title={t('fees.title')} form={form} needsConnection>
      <MoneyField
        control={control}
        name="enrolmentFee"
        label={t('fees.enrolmentFee')}
        hint={t('fees.enrolmentFeeHint')}
      />
      <TextField
        control={control}
        name="cancellationFeePct"
        kind="decimal"
        label={t('fees.cancellationFee')}
        placeholder={t('fees.noFee')}
        hint={t('fees.cancellationFeeHint')}
      />
      <DiscountsSection />
    </FormScreen>
  );
}

export function FeesScreen(): ReactElement {
  const { t } = useTranslation('billing');
  return (
    <EditScreenLoader query={useApiQuery('/settings', {})} title={t('fees.title')}>
      {(settings) => <FeesForm settings={settings} />}
    </EditScreenLoader>
  );
}
