import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { SelectField } from '@/common/forms/SelectField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { languageOptions } from '@/i18n';
import { useRegionOptions } from '../useRegionOptions';
import { unitFormSchema, type UnitFormValues, type UnitInput } from '../validation/unitForm';
import { RegionField } from './RegionField';

interface UnitFormProps {
  title: string;
  defaultValues: UnitFormValues;
  isCurrencyLocked?: boolean;
  onSubmit(input: UnitInput, changes: FormChanges<UnitInput>): Promise<void>;
}

export function UnitForm({ title, defaultValues, isCurrencyLocked, onSubmit }: UnitFormProps): ReactElement {
  const { t } = useTranslation('units');
  const { query, countries, currencies, timeZones } = useRegionOptions();
  const form = useAppForm({ schema: unitFormSchema, defaultValues, onSubmit });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        kind="name"
        autoFocus={!defaultValues.name}
      />
      <RegionField
        control={control}
        name="countryCode"
        label={t('fields.country')}
        query={query}
        options={countries}
      />
      <RegionField
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        query={query}
        options={timeZones}
      />
      <RegionField
        control={control}
        name="currency"
        label={t('fields.currency')}
        hint={t(isCurrencyLocked ? 'hints.currencyLocked' : 'hints.currency')}
        query={query}
        options={currencies}
        disabled={isCurrencyLocked}
      />
      <SelectField
        control={control}
        name="language"
        label={t('fields.language')}
        hint={t('hints.language')}
        options={languageOptions}
      />
      <Section title={t('sections.documents')}>
        <Column gap="lg">
          <TextField control={control} name="legalName" label={t('fields.legalName')} kind="name" />
          <TextField control={control} name="taxId" label={t('fields.taxId')} kind="code" />
          <TextField control={control} name="address" label={t('fields.address')} />
          <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
        </Column>
      </Section>
    </FormScreen>
  );
}
