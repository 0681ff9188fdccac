import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { joinDetails } from '@/common/format/text';
import { getFormatter } from '@/common/format/useFormatter';
import { formatStudentNames } from '@/modules/finance';

export function formatPeriod({ startDate, endDate, fileName }: Schemas['BankStatementSummary']): string {
  const { formatDate, formatDateRange } = getFormatter();
  if (!startDate || !endDate) return fileName;
  return startDate === endDate ? formatDate(startDate) : formatDateRange(startDate, endDate);
}

export function formatMemo({ memo }: Schemas['BankLine']): string {
  return memo || t('bankStatements:line.noMemo');
}

/** The subtitle of a sheet that acts on the line. */
export function describeLine(line: Schemas['BankLine']): string {
  const { formatDate, formatMoney } = getFormatter();
  return joinDetails(formatMoney(line.openAmount), formatDate(line.date, 'short'), line.memo);
}

/** "Receipt 595", or "Bruno and Clara, 3 of 6 · due 5 Jan". */
export function describeCandidate({ receiptNumbers, installments }: Schemas['MatchCandidate']): string {
  if (receiptNumbers.length > 0) {
    return joinDetails(...receiptNumbers.map((number) => t('finance:receipt.numbered', { number })));
  }
  const [first] = installments;
  if (!first) return '';
  const names = formatStudentNames([...new Set(installments.map(({ studentName }) => studentName))]);
  const isSamePosition = installments.every(
    ({ number, installmentCount }) => number === first.number && installmentCount === first.installmentCount,
  );
  return joinDetails(
    isSamePosition
      ? t('bankStatements:line.installment', { names, number: first.number, total: first.installmentCount })
      : t('bankStatements:line.installments', { names, total: installments.length }),
    t('bankStatements:line.due', { date: getFormatter().formatDate(first.dueDate, 'short') }),
  );
}
