import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { useDevice } from '@/common/device/deviceAdapters';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { sizes, spacing } from '@/common/theme';

interface DropdownButtonProps {
  label: string;
  value: string;
  onPress(): void;
}

export function DropdownButton({ label, value, onPress }: DropdownButtonProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      <Text variant="row" color="primary" shrinks>
        {value}
      </Text>
      <Icon name="chevron-down" size="sm" color="primary" />
    </Touchable>
  );
}

interface DateButtonProps {
  label: string;
  date: string;
  onChange(date: string): void;
}

/** Shows a date as "Today" or by its weekday, and opens the date picker. */
export function DateButton({ label, date, onChange }: DateButtonProps): ReactElement {
  const { DatePicker } = useDevice();
  const dateLabel = useFormatter().formatRelativeDate(date);
  const picker = useDisclosure();

  function openPicker(): void {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <>
      <DropdownButton label={label} value={dateLabel} onPress={openPicker} />
      {picker.isOpen && (
        <DatePicker
          mode="date"
          title={label}
          value={parseISO(date)}
          onSelect={(value) => onChange(toCalendarDate(value))}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
