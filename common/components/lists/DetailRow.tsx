import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing, type ColorRole } from '../../theme';
import { Text } from '../content/Text';

const MIN_LABEL_WIDTH = 84;
const MIN_LONG_LABEL_WIDTH = 140;
const LONG_LABEL_LENGTH = 24;

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  isTotal?: boolean;
}

/** A label and its value, inside a Card. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps): ReactElement {
  const variant = isTotal ? 'row' : 'detail';
  const minLabelWidth = label.length > LONG_LABEL_LENGTH ? MIN_LONG_LABEL_WIDTH : MIN_LABEL_WIDTH;
  const labelStyle = { flexGrow: 1, flexBasis: minLabelWidth * useFontScale() };
  return (
    <View style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'secondaryText'} style={labelStyle}>
        {label}
      </Text>
      <Text variant={variant} color={valueColor} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
