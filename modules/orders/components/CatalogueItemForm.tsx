import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { ApiInput, Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { Section } from '@/common/components/layout/Section';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FieldRow } from '@/common/forms/FieldRow';
import { getChangedFields, type FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { MoneyField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireAmount } from '@/common/forms/validation';
import { BookFields, bookFieldSchemas, toBookFieldValues } from '@/modules/inventory';

export type CatalogueItemInput = ApiInput<'post', '/catalogue-items'>['body'];

type CatalogueItemChanges = FormChanges<ApiInput<'patch', '/catalogue-items/{id}'>['body']>;
type Price<TAmount> = Record<'unitPrice' | 'studentPrice', TAmount>;

function createPriceSchema(currency: string): z.ZodType<Price<string | null>, Price<string>> {
  const amountSchema = allowBlank(requireAmount({ allowsZero: true, currency }));
  return z.object({ unitPrice: amountSchema, studentPrice: amountSchema });
}

function getPriceChanges(
  initialTexts: Record<string, Price<string>>,
  prices: Record<string, Price<string | null>>,
): CatalogueItemInput['prices'] {
  return Object.entries(prices).flatMap(([currency, price]) => {
    const changes = getChangedFields(createPriceSchema(currency).parse(initialTexts[currency]), price);
    return changes ? { currency, ...changes } : [];
  });
}

interface CatalogueItemFormProps {
  title: string;
  item?: Schemas['CatalogueItem'];
  saveItem(input: CatalogueItemInput, changes: CatalogueItemChanges): Promise<unknown>;
}

function LoadedForm({
  title,
  item,
  currencies,
  saveItem,
}: CatalogueItemFormProps & { currencies: string[] }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDecimalInput } = useFormatter();
  const priceEntries = currencies.map((currency) => {
    const { unitPrice, studentPrice } = item?.prices.find((price) => price.currency === currency) ?? {};
    const texts = {
      unitPrice: formatDecimalInput(unitPrice),
      studentPrice: formatDecimalInput(studentPrice),
    };
    return [currency, texts] as const;
  });
  const initialPriceTexts = Object.fromEntries(priceEntries);
  const form = useAppForm({
    schema: z.object({
      ...bookFieldSchemas,
      active: z.boolean(),
      pricesByCurrency: z.object(
        Object.fromEntries(currencies.map((currency) => [currency, createPriceSchema(currency)])),
      ),
    }),
    defaultValues: {
      ...toBookFieldValues(item),
      active: item?.active ?? true,
      pricesByCurrency: initialPriceTexts,
    },
    async onSubmit({ pricesByCurrency, ...input }, changes) {
      const prices = Object.entries(pricesByCurrency).map(([currency, price]) => ({ currency, ...price }));
      const { pricesByCurrency: editedPrices, ...itemChanges } = changes ?? {};
      const priceChanges = editedPrices && getPriceChanges(initialPriceTexts, editedPrices);
      await saveItem({ ...input, prices }, changes && { ...itemChanges, priceChanges });
      showToast(t('catalogue.saved', { title: input.title }));
      goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={title} form={form} needsConnection>
      <BookFields control={control} isNew={!item} />
      <Section title={t('catalogue.prices')}>
        {currencies.map((currency) => (
          <FieldRow key={currency}>
            <MoneyField
              control={control}
              name={`pricesByCurrency.${currency}.unitPrice`}
              currency={currency}
              label={t('catalogue.unitPrice', { code: currency })}
            />
            <MoneyField
              control={control}
              name={`pricesByCurrency.${currency}.studentPrice`}
              currency={currency}
              label={t('catalogue.studentPrice', { code: currency })}
            />
          </FieldRow>
        ))}
        <Text variant="secondary" color="secondaryText">
          {t('catalogue.pricesHint')}
        </Text>
      </Section>
      {item && (
        <SwitchField
          control={control}
          name="active"
          label={t('catalogue.active')}
          hint={t('catalogue.activeHint')}
        />
      )}
    </FormScreen>
  );
}

/** Has a pair of prices for each currency of the network. */
export function CatalogueItemForm(props: CatalogueItemFormProps): ReactElement {
  const currenciesQuery = useApiQuery('/catalogue-items/currencies', {});
  return (
    <EditScreenLoader query={currenciesQuery} title={props.title}>
      {({ currencies }) => <LoadedForm {...props} currencies={currencies} />}
    </EditScreenLoader>
  );
}
