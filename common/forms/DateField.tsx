import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../components/controls/IconButton';
import { useDevice } from '../device/deviceAdapters';
import { toCalendarDate } from '../format/calendar';
import { insertDateSeparators, parseTypedDate, parseTypedTime } from '../format/typedValues';
import { useFormatter } from '../format/useFormatter';
import { useDisclosure } from '../hooks/useDisclosure';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

interface PickerTextFieldProps<TValues extends FieldValues> extends FieldProps<TValues> {
  mode: 'date' | 'time';
  placeholder: string;
  /** Rewrites the text after each keystroke. */
  maskText?(text: string): string;
  parseText(text: string): string | null;
  formatValue(value: string): string;
  toPickerValue(value: string): Date;
  fromPickerValue(pickerValue: Date): string;
}

/** The form holds the parsed value, or the raw text while it does not parse, which then fails validation. */
function PickerTextField<TValues extends FieldValues>(props: PickerTextFieldProps<TValues>): ReactElement {
  const { mode, maskText, parseText, formatValue, toPickerValue, fromPickerValue, ...fieldProps } = props;
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { field } = useController({ control: props.control, name: props.name });
  const picker = useDisclosure();
  const [typedText, setTypedText] = useState<string | null>(null);
  const parsedValue = parseText(field.value);
  const pickerValue = toPickerValue(parsedValue ?? '');

  function openPicker(): void {
    Keyboard.dismiss();
    setTypedText(null);
    picker.open();
  }

  return (
    <>
      <TextField
        {...fieldProps}
        inputMode="numeric"
        value={typedText ?? (parsedValue ? formatValue(parsedValue) : field.value)}
        onChangeText={(rawText) => {
          const text = maskText?.(rawText) ?? rawText;
          setTypedText(text);
          field.onChange(parseText(text) ?? text);
        }}
        onBlur={() => setTypedText(null)}
        trailing={
          <IconButton
            icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            size="md"
            color="primary"
            label={t(mode === 'date' ? 'pickDate' : 'pickTime')}
            onPress={openPicker}
          />
        }
      />
      {picker.isOpen && (
        <DatePicker
          mode={mode}
          title={props.label}
          value={isValid(pickerValue) ? pickerValue : new Date()}
          onSelect={(selectedValue) => field.onChange(fromPickerValue(selectedValue))}
          onClose={picker.close}
        />
      )}
    </>
  );
}

/** Typed, with or without separators, or picked. Its value is YYYY-MM-DD. Validate it with `requireDate`. */
export function DateField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactElement {
  const { t } = useTranslation();
  const { isMonthFirst, formatDate } = useFormatter();
  return (
    <PickerTextField
      {...props}
      mode="date"
      placeholder={isMonthFirst ? 'MM/DD/YYYY' : t('datePlaceholder')}
      maskText={insertDateSeparators}
      parseText={(text) => parseTypedDate(text, isMonthFirst)}
      formatValue={(date) => formatDate(date, 'numeric')}
      toPickerValue={parseISO}
      fromPickerValue={toCalendarDate}
    />
  );
}

/** Its value is HH:MM. Validate it with `requireTime`. */
export function TimeField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactElement {
  return (
    <PickerTextField
      {...props}
      mode="time"
      placeholder="HH:MM"
      parseText={parseTypedTime}
      formatValue={(time) => time}
      toPickerValue={(time) => new Date(`2024-01-01T${time}:00`)}
      fromPickerValue={(pickerValue) => format(pickerValue, 'HH:mm')}
    />
  );
}
