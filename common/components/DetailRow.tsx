import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorRole } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  isTotal?: boolean;
}

/** A label and its value, inside a Card. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps): ReactElement {
  return (
    <Row align="flex-start" wraps style={styles.row}>
      <Text
        variant={isTotal ? 'row' : 'detail'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'row' : 'detail'}
        color={valueColor}
        align="right"
        shrinks
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xxs },
  label: { maxWidth: '64%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});
