import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireNumber } from '@/common/forms/validation';
import { useSaveSettings } from '@/modules/settings';

const noticeSchema = z.object({ cancellationNoticeHours: requireNumber({ min: 0, max: 336 }) });

function NoticePeriodForm({ noticeHours }: { noticeHours: number }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const form = useAppForm({
    schema: noticeSchema,
    defaultValues: { cancellationNoticeHours: String(noticeHours) },
    onSubmit: useSaveSettings(),
  });
  return (
    <FormScreen needsConnection form={form} title={t('title')}>
      <TextField
        control={form.control}
        name="cancellationNoticeHours"
        label={t('notice.label')}
        hint={t('notice.hint')}
        kind="integer"
      />
      <Notice message={t('notice.effect')} />
    </FormScreen>
  );
}

export function NoticePeriodScreen(): ReactElement {
  const { t } = useTranslation('hourPackages');
  return (
    <EditScreenLoader query={useApiQuery('/settings', {})} title={t('title')}>
      {(settings) => <NoticePeriodForm noticeHours={settings.cancellationNoticeHours} />}
    </EditScreenLoader>
  );
}
