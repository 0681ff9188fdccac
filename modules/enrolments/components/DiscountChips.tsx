import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Chip } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { Field } from '@/common/forms/Field';

interface DiscountChipsProps {
  discountId: string | null;
  onChange(discountId: string | null): void;
}

/** The unit's named discounts, if it has any. */
export function DiscountChips({ discountId, onChange }: DiscountChipsProps): ReactElement | null {
  const { t } = useTranslation('billing');
  const { formatNumber } = useFormatter();
  const discounts = useApiQuery('/discounts', {}).data?.items ?? [];
  if (discounts.length === 0) return null;
  return (
    <Field label={t('terms.discount')}>
      <Row gap="sm" wraps>
        {discounts.map(({ id, name, discountPct }) => (
          <Chip
            key={id}
            label={joinDetails(name, `${formatNumber(discountPct)}%`)}
            isSelected={id === discountId}
            onPress={() => onChange(id === discountId ? null : id)}
          />
        ))}
      </Row>
    </Field>
  );
}
