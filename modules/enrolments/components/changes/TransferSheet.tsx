import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Column } from '@/common/components/layout/Layout';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { Field, type FieldProps } from '@/common/forms/Field';
import { FormSheet } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate, requireSelection } from '@/common/forms/validation';
import { usePermissions } from '@/common/session/usePermissions';
import { ClassField } from '@/modules/classes';
import { isPositiveAmount, PreviewView } from '@/modules/finance';

const transferSchema = z.object({
  schoolClass: requireSelection<Schemas['ClassSummary']>(),
  startDate: requireDate(),
  appliesPriceDifference: z.boolean(),
  /** Undefined leaves the choice to the server. */
  combinesResults: z.boolean().optional(),
});

interface PriceDifferenceFieldProps extends Pick<FieldProps<z.input<typeof transferSchema>>, 'control'> {
  transfer: Schemas['TransferPreview'];
}

function PriceDifferenceField({ control, transfer }: PriceDifferenceFieldProps): ReactElement | null {
  const { t } = useTranslation('enrolmentChanges');
  const { formatMoney } = useFormatter();
  const canLowerDebt = usePermissions().hasPermission('debts.reduce');
  const { priceDifference, isMonthly, remainingLessonCount: count } = transfer;
  const absoluteDifference = priceDifference?.replace('-', '');
  if (!absoluteDifference || !isPositiveAmount(absoluteDifference)) return null;

  const isCheaper = absoluteDifference !== priceDifference;
  const amount = formatMoney(absoluteDifference);
  if (isCheaper && !canLowerDebt) {
    return (
      <Text variant="secondary" color="secondaryText">
        {t('transfer.needsAdmin', { amount })}
      </Text>
    );
  }
  return (
    <SwitchField
      control={control}
      name="appliesPriceDifference"
      label={t(isCheaper ? 'transfer.giveBack' : 'transfer.add', { amount })}
      hint={isMonthly ? t('transfer.monthlyDifference') : t('transfer.difference', { count })}
    />
  );
}

interface TransferSheetProps {
  enrolment: Schemas['Enrolment'];
  onClose(): void;
}

export function TransferSheet({ enrolment, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation(['enrolmentChanges', 'enrolments']);
  const { formatDate, getToday } = useFormatter();
  const path = { id: enrolment.id };
  const transferEnrolment = useApiMutation('post', '/enrolments/{id}/transfer');
  const form = useAppForm({
    schema: transferSchema,
    defaultValues: { schoolClass: null, startDate: getToday(), appliesPriceDifference: false },
    async onSubmit({ schoolClass, ...choices }) {
      const { className, startDate } = await transferEnrolment.mutateAsync({
        path,
        body: { ...choices, classId: schoolClass.id },
      });
      const date = formatDate(startDate);
      showToast(
        startDate > getToday()
          ? t('scheduled.transfer', { className, date })
          : t('enrolments:movedTo', { className }),
      );
      onClose();
    },
  });
  const { control } = form;
  const input = transferSchema.safeParse(useWatch({ control })).data;
  const preview = useApiPreview(
    '/enrolments/{id}/transfer-preview',
    input ? { path, body: { classId: input.schoolClass.id, startDate: input.startDate } } : null,
  );
  const resultOptions = [
    { value: true, label: t('transfer.bothClasses') },
    { value: false, label: t('transfer.newClassOnly') },
  ];

  return (
    <FormSheet
      form={form}
      title={t('transfer.title')}
      subtitle={joinDetails(enrolment.studentName, enrolment.className)}
      submitLabel={t('transfer.submit')}
      isSubmitDisabled={input !== undefined && !preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <ClassField control={control} name="schoolClass" label={t('transfer.newClass')} />
      <DateField control={control} name="startDate" label={t('enrolments:fields.startDate')} />
      {input && (
        <PreviewView preview={preview}>
          {(transfer) => (
            <Column gap="lg">
              <Field label={t('transfer.results')}>
                <SegmentedControl
                  options={resultOptions}
                  value={input.combinesResults ?? transfer.isSameCourse}
                  onChange={(value) => form.setValue('combinesResults', value)}
                />
              </Field>
              <PriceDifferenceField control={control} transfer={transfer} />
              <Notice
                message={t(transfer.startDate > getToday() ? 'transfer.laterEffect' : 'transfer.effect', {
                  className: enrolment.className,
                  date: formatDate(transfer.startDate),
                })}
              />
            </Column>
          )}
        </PreviewView>
      )}
    </FormSheet>
  );
}
