import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../components/content/ProgressBar';
import { Text } from '../components/content/Text';
import { Button } from '../components/controls/Button';
import { Touchable } from '../components/controls/Touchable';
import { RowGroup } from '../components/layout/Card';
import { Column } from '../components/layout/Layout';
import { useFontScale } from '../hooks/useFontScale';
import { spacing, type ColorRole } from '../theme';

const EXPANSION_ROW_COUNT = 40;
// A value that would leave the label less than this width moves under it.
const MIN_LABEL_WIDTH = 104;

export interface BarListItem {
  key: string;
  label: string;
  detail?: string;
  value: number;
  valueText: string;
  onPress?(): void;
}

interface BarListProps {
  items: BarListItem[];
  /** The value of a full bar. Defaults to the largest value. */
  maximum?: number;
  color?: ColorRole;
  /** The rows shown before "Show more". */
  initialRowCount?: number;
}

function BarRow({
  item,
  fraction,
  color,
}: {
  item: BarListItem;
  fraction: number;
  color?: ColorRole;
}): ReactElement {
  const labelStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH * useFontScale() };
  const content = (
    <>
      <View style={styles.heading}>
        <Column gap="xxs" style={labelStyle}>
          <Text variant="row" numberOfLines={2}>
            {item.label}
          </Text>
          {item.detail ? (
            <Text variant="secondary" color="secondaryText">
              {item.detail}
            </Text>
          ) : null}
        </Column>
        <Text variant="row" isTabular>
          {item.valueText}
        </Text>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </>
  );
  if (!item.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={item.onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of labelled values, each with a bar in proportion to the others. */
export function BarList({ items, maximum, color, initialRowCount = 8 }: BarListProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const fullValue = maximum ?? Math.max(...items.map((item) => item.value));
  return (
    <RowGroup>
      {items.slice(0, rowCount).map((item) => (
        <BarRow key={item.key} item={item} fraction={item.value / fullValue} color={color} />
      ))}
      {items.length > rowCount && (
        <Button
          label={t('showMore')}
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + EXPANSION_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
