import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/controls/Button';
import { Column } from '../components/layout/Layout';
import { Sheet } from '../components/sheets/Sheet';
import { useColors, useIsDarkTheme } from '../theme';
import type { DatePickerProps } from './deviceAdapters';

/** Android's picker is a dialog with its own buttons. */
function AndroidDatePicker({ mode, value, onSelect, onClose }: DatePickerProps): null {
  // Captured once, because opening the dialog again would reset the user's selection.
  const [dialogOptions] = useState<AndroidNativeProps>({
    mode,
    value,
    is24Hour: true,
    onChange: (event, selectedValue) => {
      onClose();
      if (event.type === 'set' && selectedValue) onSelect(selectedValue);
    },
  });
  useEffect(() => DateTimePickerAndroid.open(dialogOptions), [dialogOptions]);
  return null;
}

/** The iOS picker is a view, so it is shown in a sheet. */
function IosDatePicker({ mode, title, value, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  function confirmSelection(): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('done')} onPress={confirmSelection} />}>
      <Column align="center">
        <DateTimePicker
          testID="date-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={isDarkTheme ? 'dark' : 'light'}
          onChange={(_event, changedValue) => changedValue && setSelectedValue(changedValue)}
        />
      </Column>
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
