import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../components/controls/SwitchRow';
import type { FieldProps } from './Field';

export function SwitchField<TValues extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}
