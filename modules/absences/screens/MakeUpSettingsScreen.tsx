import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireNumber } from '@/common/forms/validation';
import { useSaveSettings } from '@/modules/settings';

const makeUpSettingsSchema = z.object({
  makeUpNoticeHours: allowBlank(requireNumber({ min: 0, max: 720 })),
  makeUpValidDays: requireNumber({ min: 1, max: 365 }),
});

function MakeUpSettingsForm({ settings }: { settings: Schemas['Settings'] }): ReactElement {
  const { t } = useTranslation('absences');
  const form = useAppForm({
    schema: makeUpSettingsSchema,
    defaultValues: {
      makeUpNoticeHours: String(settings.makeUpNoticeHours ?? ''),
      makeUpValidDays: String(settings.makeUpValidDays),
    },
    onSubmit: useSaveSettings(),
  });

  return (
    <FormScreen form={form} title={t('settings.title')}>
      <TextField
        control={form.control}
        name="makeUpNoticeHours"
        label={t('settings.noticeHours')}
        hint={t('settings.noticeHoursHint')}
        kind="integer"
      />
      <TextField
        control={form.control}
        name="makeUpValidDays"
        label={t('settings.validDays')}
        hint={t('settings.validDaysHint')}
        kind="integer"
      />
      <Notice message={t('settings.effect')} />
    </FormScreen>
  );
}

export function MakeUpSettingsScreen(): ReactElement {
  const { t } = useTranslation('absences');
  return (
    <EditScreenLoader query={useApiQuery('/settings', {})} title={t('settings.title')}>
      {(settings) => <MakeUpSettingsForm settings={settings} />}
    </EditScreenLoader>
  );
}
