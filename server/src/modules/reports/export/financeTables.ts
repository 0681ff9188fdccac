import type { TFunction } from 'i18next';
import type { RequestContext } from '../../../context.js';
import { formatPhone } from '../../../values/phone.js';
import { getDelinquencyReport, type DelinquentStudent } from '../../finance/index.js';
import { getAgingReport } from '../finance/agingService.js';
import { getFinanceReport } from '../finance/financeService.js';
import type { CashFlow, CurrencyAging, CurrencyFinances, ReportQuery } from '../schemas.js';
import { listExportRows, type CellValue, type ReportColumn, type ReportTable } from './reportTable.js';

function createCashFlowTables(
  finances: CurrencyFinances,
  isNetwork: boolean,
  t: TFunction<'reports'>,
): ReportTable[] {
  const columns: ReportColumn[] = [
    { header: t('revenue'), type: 'money' },
    { header: t('expenses'), type: 'money' },
    { header: t('net'), type: 'money' },
  ];
  const toCells = (row: CashFlow): CellValue[] => [row.revenue, row.expenses, row.net];
  return [
    {
      title: t('byMonth'),
      columns: [{ header: t('month'), type: 'month' }, ...columns],
      rows: finances.months.map((row) => [row.month, ...toCells(row)]),
      totalRow: toCells(finances),
      chartColumnIndexes: [1, 2],
    },
    {
      title: t('byUnit'),
      columns: [{ header: t('unit'), type: 'text' }, ...columns],
      rows: isNetwork ? finances.units.map((row) => [row.name, ...toCells(row)]) : [],
    },
    {
      title: t('expenseCategories'),
      columns: [
        { header: t('category'), type: 'text' },
        { header: t('amount'), type: 'money' },
      ],
      rows: finances.expenseCategories.map((row) => [row.category, row.amount]),
    },
    {
      title: t('expectedInstallments'),
      columns: [
        { header: t('month'), type: 'month' },
        { header: t('installments'), type: 'count' },
        { header: t('amount'), type: 'money' },
      ],
      rows: finances.expectedMonths.map((row) => [row.month, row.installmentCount, row.amount]),
    },
  ];
}

export async function createFinanceTables(
  context: RequestContext,
  query: ReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const { currencies } = await getFinanceReport(context, query);
  return currencies.flatMap((finances) =>
    createCashFlowTables(finances, context.isNetworkScope, t).map((table) => ({
      ...table,
      currency: finances.currency,
    })),
  );
}

function createAgingTables(aging: CurrencyAging, isNetwork: boolean, t: TFunction<'reports'>): ReportTable[] {
  const { currency } = aging;
  const columns: ReportColumn[] = [
    { header: t('students'), type: 'count' },
    { header: t('overdue'), type: 'money' },
  ];
  return [
    {
      title: t('byAge'),
      currency,
      columns: [{ header: t('daysOverdue'), type: 'text' }, ...columns],
      rows: aging.buckets.map(({ minDays, maxDays, studentCount, amount }) => [
        maxDays ? `${minDays}–${maxDays}` : `${t('over')} ${minDays - 1}`,
        studentCount,
        amount,
      ]),
      totalRow: [aging.studentCount, aging.amount],
      chartColumnIndexes: [2],
    },
    {
      title: t('byUnit'),
      currency,
      columns: [{ header: t('unit'), type: 'text' }, ...columns],
      rows: isNetwork ? aging.units.map((row) => [row.name, row.studentCount, row.amount]) : [],
    },
  ];
}

function createDebtorTable(
  students: DelinquentStudent[],
  isNetwork: boolean,
  t: TFunction<'reports'>,
): ReportTable {
  return {
    title: t('byStudent'),
    columns: [
      { header: t('student'), type: 'text' },
      { header: isNetwork ? t('unit') : t('phone'), type: 'text' },
      { header: t('dueSince'), type: 'date' },
      { header: t('daysOverdue'), type: 'count' },
      { header: t('overdue'), type: 'money' },
      { header: t('lateFee'), type: 'money' },
    ],
    rows: students.map((student) => [
      student.studentName,
      isNetwork ? student.unitName : formatPhone(student.contactPhone),
      student.oldestDueDate,
      student.daysOverdue,
      student.overdueAmount,
      student.lateFee,
    ]),
  };
}

export async function createDelinquencyTables(
  context: RequestContext,
  query: ReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const { currencies } = await getAgingReport(context, query);
  const students = await listExportRows((page) => getDelinquencyReport(context, { ...query, ...page }));
  return currencies.flatMap((aging) => {
    const { currency } = aging;
    const debtors = students.filter((student) => student.currency === currency);
    return [
      ...createAgingTables(aging, context.isNetworkScope, t),
      { ...createDebtorTable(debtors, context.isNetworkScope, t), currency },
    ];
  });
}
