import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/Badge';
import { ListRow } from '@/common/components/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { Tone } from '@/common/theme';

const MAX_LINES_PER_TEXT = 6;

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
  const { status, problems, birthDate, phone, guardianName, balance } = row;
  const rowLabel = t('rows.number', { number: row.rowNumber });
  const problemLines = problems.map(({ code, field, value }) =>
    t(`problems.${code}`, { field: t(`fields.${field}`), value }),
  );
  const detailLines = [
    joinDetails(
      rowLabel,
      status === 'undecided' && t('rows.sameName'),
      row.docId,
      birthDate && formatDate(birthDate, 'short'),
    ),
    joinDetails(phone && formatPhone(phone), guardianName && `${t('fields.guardianName')}: ${guardianName}`),
    joinDetails(
      row.className,
      balance &&
        t('rows.balance', {
          amount: formatMoney(balance.amount),
          date: formatDate(balance.dueDate, 'short'),
        }),
    ),
  ].filter(Boolean);
  return (
    <ListRow
      title={row.fullName || t('rows.noName')}
      subtitle={status === 'error' ? joinDetails(rowLabel, problemLines.join('\n')) : detailLines.join('\n')}
      subtitleColor={status === 'error' ? 'error' : undefined}
      lineCount={Math.max(1, problems.length) * MAX_LINES_PER_TEXT}
      trailing={<Badge label={t(`status.${status}`)} tone={toneByStatus[status]} />}
      onPress={row.candidates.length > 0 ? onDecide : undefined}
    />
  );
}
