import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import type { Confirmation } from '@/common/device/deviceAdapters';
import { createStyles, spacing } from '@/common/theme';

const useDialogStore = create<{ dialog: (Confirmation & { resolve(isConfirmed: boolean): void }) | null }>(
  () => ({
    dialog: null,
  }),
);

export function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...confirmation, resolve } }));
}

/** Stands in for the phone's alert, which a browser does not have. */
export function ConfirmationDialog(): ReactElement | null {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  function resolveDialog(isConfirmed: boolean): void {
    useDialogStore.setState({ dialog: null });
    dialog?.resolve(isConfirmed);
  }

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => resolveDialog(false)}>
      <View role="alertdialog" aria-label={dialog.title} style={styles.backdrop}>
        <Card style={styles.dialog}>
          <Text variant="title">{dialog.title}</Text>
          <Text color="secondaryText">{dialog.message}</Text>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveDialog(true)}
          />
          <Button label={dialog.cancelLabel} variant="text" onPress={() => resolveDialog(false)} />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 360, padding: spacing.xl },
}));
