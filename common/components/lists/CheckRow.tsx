import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../content/Icon';
import { ListRow } from './ListRow';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  /** Never truncated. */
  footnote?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onToggle(): void;
}

/** A row of a list in which several items can be selected. */
export function CheckRow({ isChecked, onToggle, ...rowProps }: CheckRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      lineCount={2}
      trailing={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={isChecked ? 'primary' : 'outline'}
        />
      }
      onPress={onToggle}
    />
  );
}
