import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme';
import { Text } from '../content/Text';
import { Column } from '../layout/Layout';

interface RowValueProps {
  value: string;
  color?: ColorRole;
  caption?: string;
}

/** The `trailing` of a ListRow: a figure above a caption. It stays at the right when the row wraps. */
export function RowValue({ value, color, caption }: RowValueProps): ReactElement {
  return (
    <Column gap="xxs" align="flex-end" style={styles.column}>
      <Text variant="row" color={color} isTabular>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ column: { marginLeft: 'auto' } });
