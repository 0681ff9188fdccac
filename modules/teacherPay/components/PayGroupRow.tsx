import type { ComponentProps, ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { useFormatter } from '@/common/format/useFormatter';
import { LevelTile } from '@/modules/classes';
import { usePayLabels } from '../hooks/usePayLabels';

type PayGroup = Schemas['PayGroup'];

const tileByType: Record<PayGroup['type'], ComponentProps<typeof IconTile>> = {
  class: { icon: 'school-outline' },
  private: { icon: 'person-outline', tone: 'accent' },
  missed: { icon: 'person-remove-outline', tone: 'accent' },
  substitution: { icon: 'swap-horizontal-outline', tone: 'warning' },
  correction: { icon: 'time-outline', tone: 'info' },
  extra: { icon: 'add', tone: 'neutral' },
  carry: { icon: 'arrow-forward', tone: 'neutral' },
};

interface PayGroupRowProps {
  group: PayGroup;
  month: string;
  onPress(): void;
}

export function PayGroupRow({ group, month, onPress }: PayGroupRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { getGroupTitle, getGroupDetail } = usePayLabels();
  const isDeduction = group.type === 'extra' && Number(group.amount) < 0;
  const tile = <IconTile {...tileByType[group.type]} {...(isDeduction && { icon: 'remove' })} />;
  return (
    <ListRow
      title={getGroupTitle(group)}
      subtitle={getGroupDetail(group, month)}
      lineCount={2}
      leading={group.level ? <LevelTile level={group.level} /> : tile}
      trailing={<RowValue value={formatMoney(group.amount)} />}
      onPress={onPress}
    />
  );
}
