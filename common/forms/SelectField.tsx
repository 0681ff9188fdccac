import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/content/Icon';
import { Text } from '../components/content/Text';
import { useInputBoxStyles } from '../components/controls/InputBox';
import type { Option } from '../components/controls/SegmentedControl';
import { Touchable } from '../components/controls/Touchable';
import { OptionSheet } from '../components/sheets/OptionSheet';
import { useDisclosure } from '../hooks/useDisclosure';
import { spacing } from '../theme';
import { Field, type FieldProps } from './Field';

interface PickerFieldProps<
  TValues extends FieldValues,
  TName extends FieldPath<TValues>,
> extends FieldProps<TValues> {
  name: TName;
  placeholder?: string;
  disabled?: boolean;
  getValueLabel(value: FieldPathValue<TValues, TName>): string | undefined;
  /** `onSelect` stores the value and closes the sheet. */
  renderSheet(sheet: {
    value: FieldPathValue<TValues, TName>;
    onSelect(value: unknown): void;
    onClose(): void;
  }): ReactElement;
}

/** A field whose value is chosen in a sheet. */
export function PickerField<TValues extends FieldValues, TName extends FieldPath<TValues>>(
  props: PickerFieldProps<TValues, TName>,
): ReactElement {
  const { control, name, placeholder, disabled, getValueLabel, renderSheet, ...fieldProps } = props;
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const valueLabel = getValueLabel(field.value);

  function selectValue(value: unknown): void {
    sheet.close();
    field.onChange(value);
  }

  return (
    <Field {...fieldProps} errorReason={fieldState.error?.message}>
      <Touchable
        aria-label={valueLabel ? `${props.label}: ${valueLabel}` : props.label}
        disabled={disabled}
        onPress={sheet.open}
        style={[boxStyles.box, styles.box, fieldState.invalid && boxStyles.invalid]}
      >
        <Text color={valueLabel ? 'text' : 'secondaryText'} numberOfLines={2} shrinks>
          {valueLabel ?? placeholder ?? t('choose')}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {sheet.isOpen && renderSheet({ value: field.value, onSelect: selectValue, onClose: sheet.close })}
    </Field>
  );
}

export function SelectField<TValues extends FieldValues>({
  options,
  ...props
}: FieldProps<TValues> & {
  options: Option<unknown>[];
  placeholder?: string;
  disabled?: boolean;
}): ReactElement {
  return (
    <PickerField
      {...props}
      getValueLabel={(value) => options.find((option) => option.value === value)?.label}
      renderSheet={({ value, onSelect, onClose }) => (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onChange={onSelect}
          onClose={onClose}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'space-between', paddingVertical: spacing.xs } });
