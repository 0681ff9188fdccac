import type { UnitContext } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import type { PdfBlock } from '../../pdf/definition.js';
import { formatDate } from '../../values/dates.js';
import { formatCurrency } from '../../values/money.js';
import { renderStatementPdf } from '../statements/index.js';
import { getPayMonth, getPayStatementRow } from './monthService.js';
import type { PayGroup } from './schemas.js';

/** Such as "1:30 h × R$ 60.00". It is empty for an extra. */
function formatCalculation(
  { unit }: UnitContext,
  { minutes, hourlyRate }: Pick<PayGroup, 'minutes' | 'hourlyRate'>,
): string {
  if (minutes === null || hourlyRate === null) return '';
  const hours = `${Math.floor(Math.abs(minutes) / 60)}:${String(Math.abs(minutes) % 60).padStart(2, '0')}`;
  return `${minutes < 0 ? '-' : ''}${hours} h × ${formatCurrency(hourlyRate, unit.currency, unit.language)}`;
}

function createLessonBlocks(context: UnitContext, groups: PayGroup[]): PdfBlock[] {
  const { language, currency } = context.unit;
  const t = getTranslator(language, 'teacherPay');
  const rows = groups
    .flatMap((group) => group.lines)
    .filter((line) => line.minutes !== null)
    .toSorted((first, second) => first.date.localeCompare(second.date))
    .map((line) => [
      formatDate(line.date, language, 'short'),
      [line.description, line.type !== 'class' && t(`types.${line.type}`)].filter(Boolean).join(' · '),
      formatCalculation(context, line),
      formatCurrency(line.amount, currency, language),
    ]);
  if (rows.length === 0) return [];
  const getHeader = getTranslator(language, 'statements');
  return [
    { type: 'heading', text: t('types.class') },
    {
      type: 'table',
      columns: [
        { header: t('date'), weight: 2 },
        { header: getHeader('item'), weight: 5 },
        { header: getHeader('calculation'), weight: 3 },
        { header: getHeader('amount'), weight: 2, align: 'right' },
      ],
      rows,
    },
    { type: 'paragraph', style: 'note', text: t('roundingNote') },
  ];
}

export async function renderPayStatement(context: UnitContext, id: string): Promise<FileResponse> {
  const statement = await getPayStatementRow(context, id);
  const { groups, teacherName } = await getPayMonth(context, statement.teacher.id, statement.month);
  const t = getTranslator(context.unit.language, 'teacherPay');
  return renderStatementPdf(context, {
    title: t('statementTitle'),
    subjectName: teacherName,
    statement,
    rows: groups.map((group) => ({
      label: group.description ?? t(`types.${group.type}`),
      calculation: formatCalculation(context, group),
      amount: group.amount,
    })),
    detailBlocks: createLessonBlocks(context, groups),
  });
}
