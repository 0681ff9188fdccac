import type { ReactElement } from 'react';
import { Icon } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import type { SelectionProps } from '../controls/SegmentedControl';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<TValue> extends SelectionProps<TValue> {
  title: string;
  subtitle?: string;
  onClose(): void;
}

/** One radio row per option. */
export function OptionRows<TValue>({ options, value, onChange }: SelectionProps<TValue>): ReactElement[] {
  return options.map((option) => (
    <ListRow
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      lineCount={2}
      leading={option.icon && <IconTile icon={option.icon} />}
      trailing={
        option.value === value ? (
          <Icon name="checkmark-circle" size="lg" color="primary" />
        ) : (
          <Icon name="ellipse-outline" size="lg" color="outline" />
        )
      }
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A short list of choices. Choosing one closes the sheet. */
export function OptionSheet<TValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<TValue>): ReactElement {
  function selectOption(selectedValue: TValue): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet layout="rows" {...sheetProps}>
      <OptionRows options={options} value={value} onChange={selectOption} />
    </Sheet>
  );
}
