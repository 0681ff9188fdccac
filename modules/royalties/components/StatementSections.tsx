import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useMonths } from '@/common/hooks/useMonths';

interface StatementProps {
  statement: Schemas['RoyaltyStatement'];
}

const iconByType = {
  royalty: 'business-outline',
  marketing: 'megaphone-outline',
  minimum: 'arrow-up-outline',
} as const;

export function ChargeSection({
  statement: { lines, month, currency },
}: StatementProps): ReactElement | null {
  const { t } = useTranslation('royalties');
  const { formatMoney, formatNumber } = useFormatter();
  const { formatMonth } = useMonths();
  const isNarrow = useIsNarrowScreen();
  if (lines.length === 0) return null;

  function describeLine(line: (typeof lines)[number]): string {
    const amount = formatMoney(line.baseAmount, { currency });
    return joinDetails(
      line.pct === null ? t('minimumOf', { amount }) : t('pctOf', { pct: formatNumber(line.pct), amount }),
      line.month !== month && formatMonth(line.month),
    );
  }

  return (
    <Section title={t('charges')}>
      <RowGroup>
        {lines.map((line) => (
          <ListRow
            key={`${line.type} ${line.month}`}
            title={t(`lines.${line.type}`, { defaultValue: t('lines.other') })}
            subtitle={describeLine(line)}
            lineCount={3}
            leading={
              !isNarrow && (
                <IconTile icon={iconByType[line.type]} tone={line.month === month ? 'primary' : 'warning'} />
              )
            }
            trailing={<RowValue value={formatMoney(line.amount, { currency })} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function BaseSection({ statement }: StatementProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMoney } = useFormatter();
  const { formatMonth } = useMonths();
  const { revenues, carriedAmount, baseAmount, currency } = statement;
  return (
    <Section title={t('revenue')}>
      <Card>
        {revenues.map(({ month, amount }) => (
          <DetailRow
            key={month}
            label={month === statement.month ? t('received') : t('correction', { month: formatMonth(month) })}
            value={formatMoney(amount, { currency })}
          />
        ))}
        {carriedAmount && (
          <DetailRow label={t('carried')} value={formatMoney(carriedAmount.replace('-', ''), { currency })} />
        )}
        <DetailRow label={t('base')} value={formatMoney(baseAmount, { currency })} isTotal />
      </Card>
    </Section>
  );
}
