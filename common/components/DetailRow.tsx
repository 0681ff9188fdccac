import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { spacing, type ColorRole } from '../theme';
import { Text } from './Text';

const MIN_LABEL_WIDTH = 84;

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  isTotal?: boolean;
}

/** A label and its value, inside a Card. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps): ReactElement {
  const variant = isTotal ? 'row' : 'detail';
  const labelStyle = { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'secondaryText'} style={labelStyle}>
        {label}
      </Text>
      <Text variant={variant} color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  value: { maxWidth: '100%' },
});
