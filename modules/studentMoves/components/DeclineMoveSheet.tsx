import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireText } from '@/common/forms/validation';

const schema = z.object({ reason: allowBlank(requireText(500)) });

export function DeclineMoveSheet({
  move,
  onClose,
}: {
  move: Schemas['StudentMove'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('studentMoves');
  const declineMove = useApiMutation('post', '/student-moves/{id}/decline');
  const form = useAppForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await declineMove.mutateAsync({ path: { id: move.id }, body });
      onClose();
      showToast(t('decline.done'));
    },
  });
  return (
    <FormSheet
      title={t('decline.submit')}
      form={form}
      submitLabel={t('decline.submit')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <Text>{t('decline.effect', { name: move.studentName, unit: move.unitName })}</Text>
      <TextField control={form.control} name="reason" label={t('decline.reason')} />
    </FormSheet>
  );
}
