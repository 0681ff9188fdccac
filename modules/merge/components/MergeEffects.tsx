import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';

type Preview = Schemas['MergePreview'];

const tileByCollision: Record<Preview['collisions'][number]['kind'], ComponentProps<typeof IconTile>> = {
  enrolment: { icon: 'calendar-outline' },
  tuition: { icon: 'cash-outline', tone: 'warning' },
  settlement: { icon: 'exit-outline' },
  pauses: { icon: 'pause-outline', tone: 'warning' },
  marks: { icon: 'checkmark-done-outline' },
  scores: { icon: 'ribbon-outline', tone: 'accent' },
  guardian: { icon: 'people-outline' },
};

export function MergeEffects({ preview }: { preview: Preview }): ReactElement {
  const { t } = useTranslation('merge');
  const { formatDate, formatMoney, formatNumber, formatPhone } = useFormatter();
  const { moved, collisions, discardedValues, unpaidAmount } = preview;

  function formatValue(field: Preview['discardedValues'][number]['field'], value: string): string {
    if (field === 'birthDate') return formatDate(value);
    return field === 'phone' ? formatPhone(value) : value;
  }

  return (
    <>
      {collisions.length > 0 && (
        <Section title={t('collisionsTitle')}>
          <RowGroup>
            {collisions.map(({ kind, name, count }, index) => (
              <ListRow
                key={index}
                title={name}
                subtitle={t(`collisions.${kind}`, { count })}
                lineCount={6}
                leading={<IconTile {...tileByCollision[kind]} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {discardedValues.length > 0 && (
        <Section title={t('differences.title')}>
          <RowGroup>
            {discardedValues.map(({ field, keptValue, discardedValue }) => (
              <ListRow
                key={field}
                title={`${t(`fields.${field}`)}: ${formatValue(field, keptValue)}`}
                subtitle={t(field === 'login' ? 'differences.endedLogin' : 'differences.discarded', {
                  value: formatValue(field, discardedValue),
                })}
                lineCount={4}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('movedTitle')}>
        <Card>
          {moved.length === 0 && <Text color="secondaryText">{t('nothingMoves')}</Text>}
          {moved.map(({ kind, count }) => (
            <DetailRow key={kind} label={t(`moved.${kind}`)} value={formatNumber(count)} />
          ))}
          {unpaidAmount !== null && Number(unpaidAmount) > 0 && (
            <DetailRow label={t('unpaidAmount')} value={formatMoney(unpaidAmount)} isTotal />
          )}
        </Card>
      </Section>
    </>
  );
}
