import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { joinDetails } from '@/common/format/text';
import { useFormatPrice } from '../hooks/useFormatPrice';
import type { UnitGroup } from '../unitGroups';

interface NetworkPriceEffectProps {
  currency: string;
  groups: UnitGroup[];
  selectedGroups: UnitGroup[];
  onSelect(group: UnitGroup, isSelected: boolean): void;
}

export function NetworkPriceEffect({
  currency,
  groups,
  selectedGroups,
  onSelect,
}: NetworkPriceEffectProps): ReactElement {
  const { t } = useTranslation('courses');
  const formatPrice = useFormatPrice();

  function renderGroup(group: UnitGroup, index: number): ReactElement {
    const { previousPrice, newPrice, units, classCount } = group;
    const isChecked = selectedGroups.includes(group);
    const prices = { previous: formatPrice(previousPrice, currency), next: formatPrice(newPrice, currency) };
    return (
      <CheckRow
        key={index}
        title={t('network.units', { count: units.length })}
        subtitle={units.map((unit) => unit.name).join(', ')}
        footnote={joinDetails(
          t(isChecked ? 'price.classChanges' : 'price.classKeeps', prices),
          isChecked && classCount > 0 && t('network.classes', { count: classCount }),
        )}
        isChecked={isChecked}
        onToggle={() => onSelect(group, !isChecked)}
      />
    );
  }

  return (
    <>
      <Section title={t('network.applyTo')}>
        <RowGroup>{groups.map(renderGroup)}</RowGroup>
      </Section>
      <Notice icon="shield-checkmark-outline" message={t('network.pricesKept')} />
    </>
  );
}
