import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormScreen } from '@/common/forms/FormScreen';
import { MoneyField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount } from '@/common/forms/validation';
import { BookLineCard } from './BookLineCard';

type PriceLine = Omit<Schemas['OrderGroup']['lines'][number], 'isWaiting'>;

interface PriceFormProps {
  subtitle: string;
  currency: string;
  /** `id` is what the request identifies the line by. */
  lines: (PriceLine & { id: string })[];
  savePrices(lines: { id: string; unitPrice: string }[]): Promise<unknown>;
}

/** One price per title, prefilled with its current price or the catalogue's suggestion. */
export function PriceForm({ subtitle, currency, lines, savePrices }: PriceFormProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney, formatDecimalInput } = useFormatter();
  const form = useAppForm({
    schema: z.object({
      lines: z.array(z.object({ id: z.string(), unitPrice: requireAmount({ allowsZero: true, currency }) })),
    }),
    defaultValues: {
      lines: lines.map((line) => ({
        id: line.id,
        unitPrice: formatDecimalInput(line.unitPrice ?? line.suggestedUnitPrice),
      })),
    },
    async onSubmit(values) {
      // A suggested price is not stored yet, so it is sent even when its user did not change it.
      const changedLines = values.lines.filter(({ unitPrice }, index) => {
        const storedPrice = lines[index]?.unitPrice;
        return !storedPrice || Number(storedPrice) !== Number(unitPrice);
      });
      await savePrices(changedLines);
      showToast(t('actions.price.done'));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t('actions.price.label')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('actions.price.submit')}
      needsConnection
    >
      {lines.map((line, index) => (
        <BookLineCard
          key={line.id}
          book={line}
          details={joinDetails(
            t('bookCount', { count: line.qty }),
            line.suggestedUnitPrice &&
              t('suggestedPrice', { amount: formatMoney(line.suggestedUnitPrice, { currency }) }),
          )}
        >
          <MoneyField
            control={form.control}
            name={`lines.${index}.unitPrice`}
            currency={currency}
            label={t('actions.price.field')}
          />
        </BookLineCard>
      ))}
    </FormScreen>
  );
}
