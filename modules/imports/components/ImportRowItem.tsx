import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/Badge';
import { ListRow } from '@/common/components/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { Tone } from '@/common/theme';

const LINES_PER_PROBLEM = 6;

const toneByStatus: Record<Schemas['ImportRowStatus'], Tone> = {
  new: 'success',
  existing: 'neutral',
  undecided: 'warning',
  error: 'error',
};

export function ImportRowItem({
  row,
  onDecide,
}: {
  row: Schemas['ImportRow'];
  onDecide(): void;
}): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDate, formatMoney, formatPhone } = useFormatter();
  const { status, problems, birthDate, phone, balance } = row;
  const rowLabel = t('rows.number', { number: row.rowNumber });
  const problemLines = problems.map(({ code, field, value }) =>
    t(`problems.${code}`, { field: t(`fields.${field}`), value }),
  );
  const details = joinDetails(
    status === 'undecided' && t('rows.sameName'),
    row.docId,
    birthDate && formatDate(birthDate, 'short'),
    phone && formatPhone(phone),
    row.className,
    balance &&
      t('rows.balance', { amount: formatMoney(balance.amount), date: formatDate(balance.dueDate, 'short') }),
  );
  return (
    <ListRow
      title={row.fullName || t('rows.noName')}
      subtitle={joinDetails(rowLabel, problemLines.join('\n') || details)}
      subtitleColor={status === 'error' ? 'error' : undefined}
      lineCount={Math.max(3, problems.length * LINES_PER_PROBLEM)}
      trailing={<Badge label={t(`status.${status}`)} tone={toneByStatus[status]} />}
      onPress={row.candidates.length > 0 ? onDecide : undefined}
    />
  );
}
