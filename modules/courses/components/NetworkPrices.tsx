import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useFormatPrice } from '../hooks/useFormatPrice';

const MAX_ROW_COUNT = 6;

export function NetworkPrices({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatter();
  const formatPrice = useFormatPrice();
  const pricesQuery = useApiQuery('/courses/{id}/network-prices', { path: { id: courseId } });
  const formHref = `/courses/${courseId}/network-price`;
  const action = {
    label: t(pricesQuery.data?.prices.length ? 'price.change' : 'price.set'),
    onPress: () => router.push(formHref),
  };

  function renderPrice(row: Schemas['NetworkCoursePrices']['prices'][number], index: number): ReactElement {
    const { currency, price, unitCount } = row;
    const { startDate, tuitionAmount } = price;
    return (
      <ListRow
        key={index}
        title={formatPrice(price, currency)}
        isTitleAmount
        subtitle={joinDetails(
          t('price.from', { date: formatDate(startDate) }),
          t('network.units', { count: unitCount }),
        )}
        lineCount={2}
        onPress={() => router.push({ pathname: formHref, params: { currency, startDate, tuitionAmount } })}
      />
    );
  }

  return (
    <Section title={t('network.title')} action={pricesQuery.data?.currencies.length ? action : undefined}>
      <QueryView query={pricesQuery} skeleton={[2]}>
        {({ prices, unpricedUnitCount }) => (
          <>
            {prices.length > 0 && <RowGroup>{prices.slice(0, MAX_ROW_COUNT).map(renderPrice)}</RowGroup>}
            {prices.length > MAX_ROW_COUNT && <Notice message={t('network.otherPrices')} />}
            {unpricedUnitCount > 0 && (
              <Notice message={t('network.unpriced', { count: unpricedUnitCount })} />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
