import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/controls/Button';
import { Sheet } from '@/common/components/sheets/Sheet';
import type { DatePickerProps } from '@/common/device/deviceAdapters';
import { radii, spacing, typography } from '@/common/theme';

const inputStyle = {
  padding: spacing.md,
  border: '1px solid',
  borderRadius: radii.control,
  font: `16px ${typography.body.fontFamily}`,
};

export function BrowserDatePicker({ mode, title, value, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(value, pattern));

  function confirmSelection(): void {
    const selectedValue = parse(text, pattern, value);
    onClose();
    if (isValid(selectedValue)) onSelect(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('done')} onPress={confirmSelection} />}>
      <input
        aria-label={title}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}
