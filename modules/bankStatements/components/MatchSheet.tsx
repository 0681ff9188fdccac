import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { PickerField } from '@/common/forms/SelectField';
import { MoneyField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount, requireSelection } from '@/common/forms/validation';
import { PreviewView, type PayerReference } from '@/modules/finance';
import { describeLine } from '../labels';
import type { LineProps } from './lineProps';
import { MatchEffect } from './MatchEffect';
import { PayerSearchSheet } from './PayerSearchSheet';

const MAX_PART_COUNT = 10;

/** The first part has no amount, because the server gives it the rest. */
const partSchema = z
  .object({
    payer: requireSelection<PayerReference>(),
    amount: requireAmount().optional(),
    isNewPayment: z.boolean(),
  })
  .transform(({ payer, ...part }) => ({ ...part, payerId: payer.id }));
const matchSchema = z.object({ parts: z.array(partSchema) });

const blankPart = { payer: null, amount: '', isNewPayment: false };

interface MatchSheetProps extends Pick<LineProps, 'line' | 'actions'> {
  payer: PayerReference | null;
  startsSplit: boolean;
  onClose(): void;
}

/** Gives a credit to one payer or splits it between several, and shows the effect first. */
export function MatchSheet({ line, actions, payer, startsSplit, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatDate, formatMoney } = useFormatter();
  const firstPart = { payer, isNewPayment: false };
  const form = useAppForm({
    schema: matchSchema,
    defaultValues: { parts: startsSplit ? [firstPart, blankPart] : [firstPart] },
    onSubmit: ({ parts }) => actions.matchLine(line, parts).then(onClose),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });
  const body = matchSchema.safeParse(useWatch({ control })).data;
  const preview = useApiPreview(
    '/bank-lines/{id}/match-preview',
    body ? { path: { id: line.id }, body } : null,
  );
  const isSplit = fields.length > 1;

  return (
    <FormSheet
      title={t(isSplit ? 'split.title' : 'match.title')}
      subtitle={describeLine(line)}
      form={form}
      submitLabel={t('match.submit', { amount: formatMoney(line.openAmount) })}
      isSubmitDisabled={body !== undefined && !preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <PickerField
            control={control}
            name={`parts.${index}.payer`}
            label={isSplit ? t('split.payer', { number: index + 1 }) : t('match.payer')}
            hint={isSplit && index === 0 ? t('split.rest') : undefined}
            getValueLabel={(value) => value?.name}
            renderSheet={(sheet) => <PayerSearchSheet {...sheet} subtitle={describeLine(line)} />}
          />
          {index > 0 && (
            <MoneyField
              control={control}
              name={`parts.${index}.amount`}
              label={t('split.amount', { number: index + 1 })}
            />
          )}
        </Fragment>
      ))}
      <Row justify="space-between" gap="none" wraps>
        {fields.length < MAX_PART_COUNT && (
          <Button
            label={t('split.addPayer')}
            icon="add"
            variant="text"
            size="small"
            onPress={() => append(blankPart, { shouldFocus: false })}
          />
        )}
        {isSplit && (
          <Button
            label={t('split.removePayer', { number: fields.length })}
            variant="text"
            size="small"
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </Row>
      {body && (
        <PreviewView preview={preview}>
          {({ parts, receivedOn }) => (
            <Column>
              {parts.map((part, index) => (
                <MatchEffect
                  key={part.payerId}
                  part={part}
                  onRecordNewPayment={() => form.setValue(`parts.${index}.isNewPayment`, true)}
                />
              ))}
              {receivedOn !== line.date && parts.some(({ receipts }) => receipts.length === 0) && (
                <Notice
                  icon="lock-closed-outline"
                  message={t('match.locked', { date: formatDate(receivedOn) })}
                />
              )}
            </Column>
          )}
        </PreviewView>
      )}
    </FormSheet>
  );
}
