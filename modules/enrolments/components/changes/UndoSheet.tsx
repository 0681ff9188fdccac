import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { isPositiveAmount, PreviewView } from '@/modules/finance';

const changePaths = {
  undoPath: '/enrolments/{id}/undo-change',
  previewPath: '/enrolments/{id}/undo-change-preview',
} as const;
const voidPaths = {
  undoPath: '/enrolments/{id}/void',
  previewPath: '/enrolments/{id}/void-preview',
} as const;

function UndoEffect({ effect }: { effect: Schemas['EnrolmentUndoEffect'] }): ReactElement {
  const { t } = useTranslation('enrolmentChanges');
  const { chargeChange, deletedMarkCount, deletedScoreCount } = effect;
  const amount = useFormatter().formatMoney(chargeChange.replace('-', ''));
  const messages = [
    isPositiveAmount(chargeChange) && t('undo.charged', { amount }),
    chargeChange.startsWith('-') && t('undo.cancelled', { amount }),
    deletedMarkCount > 0 && t('undo.marks', { count: deletedMarkCount }),
    deletedScoreCount > 0 && t('undo.scores', { count: deletedScoreCount }),
  ];
  return (
    <Notice
      tone={deletedMarkCount + deletedScoreCount > 0 ? 'warning' : 'info'}
      message={messages.filter(Boolean).join(' ') || t('undo.sameCharge')}
    />
  );
}

interface UndoSheetProps {
  enrolment: Schemas['Enrolment'];
  /** A scheduled change, or the enrolment itself. */
  subject: 'leaving' | 'transfer' | 'enrolment';
  onClose(): void;
}

export function UndoSheet({ enrolment, subject, onClose }: UndoSheetProps): ReactElement {
  const { t } = useTranslation('enrolmentChanges');
  const { studentName: name, className } = enrolment;
  const { undoPath, previewPath } = subject === 'enrolment' ? voidPaths : changePaths;
  const input = { path: { id: enrolment.id } };
  const undo = useApiMutation('post', undoPath);
  const preview = useApiPreview(previewPath, input);
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit() {
      await undo.mutateAsync(input);
      showToast(t(`undo.${subject}.done`));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`undo.${subject}.title`)}
      subtitle={joinDetails(name, className)}
      submitLabel={t(`undo.${subject}.title`)}
      submitVariant={subject === 'enrolment' ? 'danger' : 'primary'}
      isSubmitDisabled={!preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <Text>{t(`undo.${subject}.message`, { name, className })}</Text>
      <PreviewView preview={preview}>{(effect) => <UndoEffect effect={effect} />}</PreviewView>
    </FormSheet>
  );
}
