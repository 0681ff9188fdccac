import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { Text } from '../components/content/Text';
import { RowGroup } from '../components/layout/Card';
import { Section } from '../components/layout/Section';
import { OptionRows } from '../components/sheets/OptionSheet';
import { useFormatter } from '../format/useFormatter';

type ColumnFormat = Schemas['ColumnFormat'];

interface FormatQuestionProps {
  question: {
    example: string;
    answer: ColumnFormat | null;
    choices: { format: ColumnFormat; value: string | null }[];
  };
  fieldLabel: string;
  onAnswer(format: ColumnFormat | null): void;
}

/** Asks what one ambiguous value means. The answer applies to its whole column. */
export function FormatQuestion({ question, fieldLabel, onAnswer }: FormatQuestionProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { formatDate, formatMoney } = useFormatter();
  const { example, answer, choices } = question;
  const options = choices.map(({ format, value }) => {
    const formatValue = format === 'comma' || format === 'point' ? formatMoney : formatDate;
    return {
      value: format,
      label: value === null ? example : formatValue(value),
      description: t(`formats.${format}`),
    };
  });
  return (
    <Section title={t('question.title', { example })}>
      <Text variant="detail" color="secondaryText">
        {t('question.hint', { field: fieldLabel })}
      </Text>
      <RowGroup>
        <OptionRows options={options} value={answer} onChange={onAnswer} />
      </RowGroup>
    </Section>
  );
}
