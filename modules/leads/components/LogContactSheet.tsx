import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const logSchema = z.object({ channel: z.enum(['call', 'visit', 'whatsapp']), text: requireText(4096) });

export function LogContactSheet({ lead, onClose }: { lead: Schemas['Lead']; onClose(): void }): ReactElement {
  const { t } = useTranslation('leads');
  const logInteraction = useApiMutation('post', '/leads/{id}/interactions');
  const form = useAppForm({
    schema: logSchema,
    defaultValues: { channel: 'call', text: '' },
    onSubmit: (body) => logInteraction.mutateAsync({ path: { id: lead.id }, body }).then(onClose),
  });
  const options = logSchema.shape.channel.options.map((value) => ({ value, label: t(`channels.${value}`) }));

  return (
    <FormSheet form={form} title={t('log.action')} subtitle={lead.name} onClose={onClose}>
      <ChoiceField control={form.control} name="channel" label={t('log.channel')} options={options} />
      <TextField control={form.control} name="text" label={t('log.text')} kind="paragraph" autoFocus />
    </FormSheet>
  );
}
