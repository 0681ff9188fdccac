import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireNumber } from '@/common/forms/validation';
import { useSaveSettings } from '@/modules/settings';

const criteriaSchema = z.object({
  passingGrade: requireNumber({ min: 0, max: 10, maxDecimals: 1 }),
  minimumAttendancePct: requireNumber({ min: 0, max: 100, maxDecimals: 1 }),
});

function PassCriteriaForm({ settings }: { settings: Schemas['Settings'] }): ReactElement {
  const { t } = useTranslation('terms');
  const { formatDecimalInput } = useFormatter();
  const saveSettings = useSaveSettings();
  const form = useAppForm({
    schema: criteriaSchema,
    defaultValues: {
      passingGrade: formatDecimalInput(settings.passingGrade),
      minimumAttendancePct: formatDecimalInput(settings.minimumAttendancePct),
    },
    onSubmit: saveSettings,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t('criteria.title')}>
      <TextField
        control={control}
        name="passingGrade"
        label={t('criteria.passingGrade')}
        hint={t('criteria.passingGradeHint')}
        kind="decimal"
      />
      <TextField
        control={control}
        name="minimumAttendancePct"
        label={t('criteria.minimumAttendance')}
        hint={t('criteria.minimumAttendanceHint')}
        kind="decimal"
      />
      <Notice message={t('criteria.effect')} />
    </FormScreen>
  );
}

export function PassCriteriaScreen(): ReactElement {
  const { t } = useTranslation('terms');
  return (
    <EditScreenLoader query={useApiQuery('/settings', {})} title={t('criteria.title')}>
      {(settings) => <PassCriteriaForm settings={settings} />}
    </EditScreenLoader>
  );
}
