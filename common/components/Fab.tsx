import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shadows, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';

/** A list's create action. Render it as a child of `Screen`, after the list. */
export function Fab(props: ButtonProps): ReactElement {
  return <Button icon="add" style={styles.fab} {...props} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    minHeight: 52,
    boxShadow: shadows.raised,
  },
});
