import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { SelectionProps } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<TValue> extends SelectionProps<TValue> {
  title: string;
  onClose(): void;
}

/** A short list of choices. Choosing one closes the sheet. */
export function OptionSheet<TValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<TValue>): ReactElement {
  return (
    <Sheet layout="rows" {...sheetProps}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          lineCount={2}
          leading={option.icon && <IconTile icon={option.icon} />}
          trailing={
            option.value === value ? <Icon name="checkmark-circle" size="lg" color="primary" /> : null
          }
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
