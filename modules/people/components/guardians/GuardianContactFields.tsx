import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';

/** Needs a FormProvider whose values have the fields of `ContactValues` under `prefix`. */
export function GuardianContactFields({
  prefix = '',
  nameHint,
}: {
  prefix?: string;
  nameHint?: string;
}): ReactElement {
  const { t } = useTranslation('people');
  const { control } = useFormContext();
  const hasName = useWatch({ control, name: `${prefix}fullName` }) !== '';
  return (
    <>
      <TextField
        control={control}
        name={`${prefix}fullName`}
        label={t('guardian.name')}
        hint={nameHint}
        kind="name"
      />
      <TextField control={control} name={`${prefix}phone`} label={t('guardian.phone')} kind="phone" />
      <TextField control={control} name={`${prefix}email`} label={t('guardian.email')} kind="email" />
      <TextField control={control} name={`${prefix}docId`} label={t('guardian.docId')} kind="code" />
      {hasName && (
        <SwitchField
          control={control}
          name={`${prefix}whatsappOptOut`}
          label={t('guardian.whatsappOptOut')}
        />
      )}
    </>
  );
}
