import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Chip } from '@/common/components/controls/Chip';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Row } from '@/common/components/layout/Layout';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { Field } from '@/common/forms/Field';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate } from '@/common/forms/validation';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { isPositiveAmount, PreviewView } from '@/modules/finance';
import { PauseSheet } from '../../pauses/PauseSheet';
import { SettlementSummary } from './SettlementSummary';

const leavingReasons = ['moving_away', 'price', 'timetable', 'teaching', 'other'] as const;
const settlementModes = ['prorated', 'due_to_date', 'full_amount'] as const;

const settlementInputSchema = z.object({
  endDate: requireDate(),
  settlementMode: z.enum(settlementModes),
  issuesInvoice: z.boolean(),
});
const leavingSchema = settlementInputSchema.extend({
  leavingReason: z
    .enum(leavingReasons)
    .nullable()
    .refine((reason) => reason !== null, 'required'),
});

export function LeavingForm({ enrolment }: { enrolment: Schemas['Enrolment'] }): ReactElement {
  const { t } = useTranslation(['enrolmentChanges', 'pauses']);
  const pauseSheet = useDisclosure();
  const { formatDate, formatMoney, getToday } = useFormatter();
  const canLowerDebt = usePermissions().hasPermission('debts.reduce');
  const { studentName: name, className } = enrolment;
  const path = { id: enrolment.id };
  const cancelEnrolment = useApiMutation('post', '/enrolments/{id}/cancel');
  const form = useAppForm({
    schema: leavingSchema,
    defaultValues: {
      endDate: enrolment.endDate ?? getToday(),
      leavingReason: enrolment.leavingReason,
      settlementMode: (canLowerDebt && enrolment.settlementMode) || 'prorated',
      issuesInvoice: false,
    },
    async onSubmit(input): Promise<void> {
      const body = {
        ...input,
        reason: enrolment.cancellationReason,
        expectedAmount: settlement?.unpaidAmount,
      };
      const { status } = await cancelEnrolment.mutateAsync({ path, body });
      const date = formatDate(input.endDate);
      showToast(t(status === 'active' ? 'leaving.scheduled' : 'leaving.done', { name, className, date }));
      goBack();
    },
  });
  const { control } = form;
  const reason = useController({ control, name: 'leavingReason' });
  const mode = useController({ control, name: 'settlementMode' });
  const input = settlementInputSchema.safeParse(useWatch({ control })).data;
  const needsAdmin = !canLowerDebt && input !== undefined && input.endDate < getToday();
  const preview = useApiPreview(
    '/enrolments/{id}/cancel-preview',
    input && !needsAdmin ? { path, body: input } : null,
  );
  const settlement = preview.query.data;
  const modeOptions = settlementModes
    .filter((value) => canLowerDebt || value !== 'due_to_date')
    .map((value) => ({ value, label: t(`modes.${value}`) }));

  return (
    <FormScreen
      form={form}
      title={t('leaving.title', { className })}
      subtitle={name}
      submitLabel={t('leaving.submit')}
      isSubmitDisabled={input !== undefined && (needsAdmin || !preview.isCurrent)}
      needsConnection
    >
      {enrolment.scheduledChange === 'transfer' && (
        <Notice
          tone="warning"
          message={t('leaving.replacesTransfer', { className: enrolment.transferredToClassName })}
        />
      )}
      <DateField control={control} name="endDate" label={t('leaving.endDate')} />
      <Field label={t('leaving.reason')} errorReason={reason.fieldState.error?.message}>
        <Row gap="sm" wraps>
          {leavingReasons.map((value) => (
            <Chip
              key={value}
              label={t(`reasons.${value}`)}
              isSelected={value === reason.field.value}
              onPress={() => reason.field.onChange(value)}
            />
          ))}
        </Row>
      </Field>
      <Field label={t('leaving.charge')}>
        <SegmentedControl options={modeOptions} value={mode.field.value} onChange={mode.field.onChange} />
      </Field>
      {needsAdmin && <Notice tone="warning" message={t('leaving.needsAdmin')} />}
      {input && !needsAdmin && (
        <PreviewView preview={preview}>{(data) => <SettlementSummary settlement={data} />}</PreviewView>
      )}
      {enrolment.terms?.billingMode === 'monthly' && <Notice message={t('leaving.uninvoicedMonths')} />}
      {settlement && isPositiveAmount(settlement.uninvoicedAmount) && (
        <SwitchField
          control={control}
          name="issuesInvoice"
          label={t('leaving.issueInvoice', { amount: formatMoney(settlement.uninvoicedAmount) })}
          hint={t('leaving.issueInvoiceHint')}
        />
      )}
      {enrolment.scheduledChange === null && enrolment.pauses.every((pause) => pause.endDate) && (
        <Button label={t('pauses:instead')} variant="text" size="small" onPress={pauseSheet.open} />
      )}
      {pauseSheet.isOpen && (
        <PauseSheet
          enrolment={enrolment}
          onSaved={() => {
            form.reset();
            closeSheetThen(pauseSheet.close, goBack);
          }}
          onClose={pauseSheet.close}
        />
      )}
    </FormScreen>
  );
}
