import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorRole } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): unknown;
  color?: ColorRole;
  size?: 'md' | 'lg';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 'lg',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

/** The `action` of a ListRow that opens an ActionSheet. */
export function RowMenuButton(props: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <View style={styles.rowMenu}>
      <IconButton icon="ellipsis-vertical" size="md" color="secondaryText" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  rowMenu: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
