import type { ReactElement } from 'react';
import type { PickedFile } from '../../device/deviceAdapters';
import { useAttachmentActions, type AttachmentKind } from '../../device/useAttachmentActions';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface AttachmentSheetProps {
  title: string;
  subtitle?: string;
  kinds: AttachmentKind[];
  /** Listed after the sources, such as removing the current attachment. */
  otherActions?: (SheetAction | false)[];
  /** Called after the sheet has closed. */
  onPick(file: PickedFile): void;
  onClose(): void;
}

/** Asks where an attachment comes from, and opens that picker. */
export function AttachmentSheet({
  kinds,
  otherActions = [],
  onPick,
  ...sheetProps
}: AttachmentSheetProps): ReactElement {
  const sourceActions = useAttachmentActions(kinds, onPick);
  return <ActionSheet {...sheetProps} actions={[...sourceActions, ...otherActions]} />;
}
