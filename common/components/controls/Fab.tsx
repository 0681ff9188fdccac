import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, shadows, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** A list's create actions, the main one last. Render it as a child of `Screen`, after the list. */
export function FabRow({ actions }: { actions: ButtonProps[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <View key={action.label} style={styles.backing}>
          <Button icon="add" style={styles.button} {...action} />
        </View>
      ))}
    </View>
  );
}

/** A list's only create action. */
export function Fab(props: ButtonProps): ReactElement {
  return <FabRow actions={[props]} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Opaque, so that rows do not show through a pressed or disabled button.
  backing: {
    maxWidth: '100%',
    borderRadius: radii.control,
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
  },
  button: { minHeight: 52 },
}));
