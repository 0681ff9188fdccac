import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, shadows, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** A list's create action. Render it as a child of `Screen`, after the list. */
export function Fab(props: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.backing}>
      <Button icon="add" style={styles.button} {...props} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Opaque, so that rows do not show through a pressed or disabled button.
  backing: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
  },
  button: { minHeight: 52 },
}));
