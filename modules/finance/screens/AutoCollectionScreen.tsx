import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Card } from '@/common/components/layout/Card';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireNumber } from '@/common/forms/validation';
import { useSaveSettings } from '@/modules/settings';

const rateSchema = allowBlank(requireNumber({ min: 0, max: 100, maxDecimals: 2 }));

const autoCollectionSchema = z.object({
  autoCollect: z.boolean(),
  defaultDueDay: requireNumber({ min: 1, max: 31 }),
  lateFeePct: rateSchema,
  monthlyInterestPct: rateSchema,
});

function AutoCollectionForm({ settings }: { settings: Schemas['Settings'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDecimalInput } = useFormatter();
  const saveSettings = useSaveSettings();
  const form = useAppForm({
    schema: autoCollectionSchema,
    defaultValues: {
      autoCollect: settings.autoCollect,
      defaultDueDay: String(settings.defaultDueDay),
      lateFeePct: formatDecimalInput(settings.lateFeePct),
      monthlyInterestPct: formatDecimalInput(settings.monthlyInterestPct),
    },
    onSubmit: saveSettings,
  });
  const { control } = form;

  return (
    <FormScreen title={t('autoCollection.title')} form={form} needsConnection>
      <Card>
        <SwitchField
          control={control}
          name="autoCollect"
          label={t('autoCollection.toggle')}
          hint={t('autoCollection.toggleHint')}
        />
      </Card>
      <TextField
        control={control}
        name="defaultDueDay"
        kind="integer"
        label={t('autoCollection.dueDay')}
        hint={t('autoCollection.dueDayHint')}
      />
      <TextField
        control={control}
        name="lateFeePct"
        kind="decimal"
        label={t('autoCollection.lateFee')}
        placeholder={t('autoCollection.noLateFee')}
        hint={t('autoCollection.lateFeeHint')}
      />
      <TextField
        control={control}
        name="monthlyInterestPct"
        kind="decimal"
        label={t('autoCollection.interest')}
        placeholder={t('autoCollection.noInterest')}
        hint={t('autoCollection.interestHint')}
      />
      <Notice message={t('autoCollection.rateChangeHint')} />
    </FormScreen>
  );
}

export function AutoCollectionScreen(): ReactElement {
  const { t } = useTranslation('finance');
  return (
    <EditScreenLoader query={useApiQuery('/settings', {})} title={t('autoCollection.title')}>
      {(settings) => <AutoCollectionForm settings={settings} />}
    </EditScreenLoader>
  );
}
