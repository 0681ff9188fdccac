import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';

export function UnitRow({ unit, onPress }: { unit: Schemas['UnitSummary']; onPress(): void }): ReactElement {
  const { t } = useTranslation('units');
  const { formatMoney } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { creditBalance, currency } = unit;
  return (
    <ListRow
      title={unit.name}
      subtitle={t('studentCount', { count: unit.activeStudentCount })}
      lineCount={2}
      leading={!isNarrow && <IconTile icon="business-outline" />}
      trailing={
        <RowValue
          value={formatMoney(creditBalance, { currency })}
          color={creditBalance.startsWith('-') ? 'error' : 'text'}
          caption={t('credit')}
        />
      }
      onPress={onPress}
    />
  );
}
