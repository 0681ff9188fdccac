import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';

type Change = Schemas['ImportChange'];
const personStatuses: Schemas['PersonStatus'][] = ['active', 'paused', 'left'];

/** Words a difference between a row and its record: the field, and what accepting it does. */
export function useDescribeChange(): (change: Change) => { label: string; effect: string } {
  const { t } = useTranslation(['imports', 'people']);
  const { formatDate, formatMoney, formatPhone } = useFormatter();

  function formatValue(field: Change['field'], value: string): string {
    if (field === 'birthDate' || field === 'dueDate') return formatDate(value, 'short');
    if (field === 'balance') return formatMoney(value);
    if (/phone$/i.test(field)) return formatPhone(value);
    const status = field === 'status' && personStatuses.find((candidate) => candidate === value);
    return status ? t(`people:status.${status}`) : value;
  }

  return ({ kind, field, currentValue, newValue }) => {
    const values = {
      current: currentValue && formatValue(field, currentValue),
      value: formatValue(field, newValue),
    };
    const keyByKind = {
      update: currentValue === null ? 'add' : 'replace',
      add: 'add',
      restore: field === 'balance' ? 'invoiceAgain' : 'enrolAgain',
      share: 'share',
    } as const;
    return { label: t(`fields.${field}`), effect: t(`changes.effects.${keyByKind[kind]}`, values) };
  };
}
