import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { spacing } from '../../theme';
import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

const MODAL_DISMISSAL_MS = 80;

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  needsConnection?: boolean;
  onPress(): unknown;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** Shown above the actions. */
  header?: ReactNode;
  /** A false entry is skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** Closes a sheet, then continues. iOS cannot present a screen, sheet or dialog while another is closing. */
export function closeSheetThen(closeSheet: () => void, nextStep: () => unknown): void {
  closeSheet();
  setTimeout(nextStep, MODAL_DISMISSAL_MS);
}

export function ActionSheet({ header, actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Sheet layout="rows" {...sheetProps}>
      {header && <View style={styles.header}>{header}</View>}
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, description, isDestructive, needsConnection, onPress }) => (
          <ListRow
            key={`${label} ${description}`}
            title={label}
            titleColor={isDestructive ? 'error' : 'text'}
            subtitle={needsConnection && !isOnline ? t('offline.readOnly') : description}
            lineCount={2}
            leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
            trailing={null}
            disabled={needsConnection && !isOnline}
            onPress={() => closeSheetThen(sheetProps.onClose, onPress)}
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
