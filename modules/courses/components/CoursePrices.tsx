import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useFormatPrice } from '../hooks/useFormatPrice';

export function CoursePrices({ course }: { course: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation(['courses', 'classes']);
  const { formatDate } = useFormatter();
  const formatPrice = useFormatPrice();
  const { id, prices, currentPrice } = course;
  const canSetPrice = course.allowedActions.includes('setPrice');
  const action = {
    label: t(prices.length > 0 ? 'price.change' : 'price.set'),
    onPress: () => router.push(`/courses/${id}/price`),
  };

  function renderPrice(price: Schemas['CoursePrice']): ReactElement {
    const { startDate, billingMode, installmentCount } = price;
    return (
      <ListRow
        key={startDate}
        title={formatPrice(price)}
        isTitleAmount
        subtitle={joinDetails(
          t('price.from', { date: formatDate(startDate) }),
          billingMode === 'course' && t('classes:detail.installments', { count: installmentCount ?? 1 }),
        )}
        lineCount={2}
        trailing={
          startDate === currentPrice?.startDate ? (
            <Badge label={t('price.current')} tone="success" />
          ) : undefined
        }
        onPress={canSetPrice ? () => router.push(`/courses/${id}/price?startDate=${startDate}`) : undefined}
      />
    );
  }

  return (
    <Section title={t('classes:form.price')} action={canSetPrice ? action : undefined}>
      {prices.length > 0 ? (
        <RowGroup>{[...prices].reverse().map(renderPrice)}</RowGroup>
      ) : (
        <Notice message={t('price.empty')} />
      )}
    </Section>
  );
}
