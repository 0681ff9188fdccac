import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { OptionRows } from '@/common/components/sheets/OptionSheet';
import { useFormatter } from '@/common/format/useFormatter';

type Question = Schemas['ImportPreview']['questions'][number];

interface FormatQuestionProps {
  question: Question;
  onAnswer(format: Question['answer']): void;
}

/** Asks what one ambiguous value means. The answer applies to its whole column. */
export function FormatQuestion({ question, onAnswer }: FormatQuestionProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDate, formatMoney } = useFormatter();
  const { field, example, answer, choices } = question;
  const formatValue = field === 'balance' ? formatMoney : formatDate;
  const options = choices.map(({ format, value }) => ({
    value: format,
    label: value === null ? example : formatValue(value),
    description: t(`formats.${format}`),
  }));
  return (
    <Section title={t('question.title', { example })}>
      <Text variant="detail" color="secondaryText">
        {t('question.hint', { field: t(`fields.${field}`) })}
      </Text>
      <RowGroup>
        <OptionRows options={options} value={answer} onChange={onAnswer} />
      </RowGroup>
    </Section>
  );
}
