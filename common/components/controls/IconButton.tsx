import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorRole } from '../../theme';
import { CountBadge } from '../content/CountBadge';
import { Icon, type IconName } from '../content/Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'ignoresDoubleTap'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): unknown;
  color?: ColorRole;
  size?: 'md' | 'lg';
  disabled?: boolean;
  /** A number of unread items, shown when it is positive. */
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 'lg',
  badgeCount = 0,
  ...pressProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={styles.button}
      {...pressProps}
    >
      <Icon name={icon} size={size} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} tone="error" />
        </View>
      )}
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
  badge: { position: 'absolute', top: 2, right: 2 },
  rowMenu: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
