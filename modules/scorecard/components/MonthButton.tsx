import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common/components/controls/IconButton';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useMonths } from '@/common/hooks/useMonths';

const MONTH_OPTION_COUNT = 24;

/** A header action that chooses this month or an earlier one. */
export function MonthButton({
  month,
  onChange,
}: {
  month: string;
  onChange(month: string): void;
}): ReactElement {
  const { t } = useTranslation('scorecard');
  const { currentMonth, createMonthOptions } = useMonths();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="calendar-outline" label={t('chooseMonth')} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={t('chooseMonth')}
          options={createMonthOptions(currentMonth, MONTH_OPTION_COUNT, -1)}
          value={month}
          onChange={(selectedMonth) => {
            sheet.close();
            onChange(selectedMonth);
          }}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
