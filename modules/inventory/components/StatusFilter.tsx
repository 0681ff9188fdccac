import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import type { SelectionProps } from '@/common/components/controls/SegmentedControl';

export type MaterialStatusFilter = Schemas['MaterialStatus'] | undefined;

const statuses = ['available', 'reserved', 'withdrawn', 'written_off'] as const;

export function StatusFilter(props: Omit<SelectionProps<MaterialStatusFilter>, 'options'>): ReactElement {
  const { t } = useTranslation('inventory');
  const options = [
    { value: undefined, label: t('all', { ns: 'common' }) },
    ...statuses.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  return <FilterChips options={options} {...props} />;
}
