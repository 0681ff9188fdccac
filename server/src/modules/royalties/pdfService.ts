import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { formatMonth } from '../../values/dates.js';
import { getLocale } from '../../values/language.js';
import { formatCurrency } from '../../values/money.js';
import { findStatements, renderStatementPdf } from '../statements/index.js';
import { getStatement } from './readService.js';

export async function getRoyaltyStatementPdf(context: UnitContext, id: string): Promise<FileResponse> {
  const [statement] = await findStatements(context, { kind: 'royalty', id });
  if (!statement) throw new NotFoundError('royaltyStatement', id);
  const { lines, revenues, baseAmount, carriedAmount } = await getStatement(context, statement.month);
  const { name, language, currency } = context.unit;
  const t = getTranslator(language, 'royalties');
  const formatMoney = (amount: string): string => formatCurrency(amount, currency, language);
  const formatLineMonth = (month: string): string => formatMonth(`${month}-01`, language);

  const revenueRows = revenues.map(({ month, amount }) => [
    t(month === statement.month ? 'received' : 'correction', { month: formatLineMonth(month) }),
    formatMoney(amount),
  ]);
  const carriedRows = carriedAmount ? [[t('carried'), formatMoney(carriedAmount.replace('-', ''))]] : [];
  return renderStatementPdf(context, {
    title: t('title'),
    subjectName: name,
    statement,
    rows: lines.map((line) => ({
      label: `${t(`lines.${line.type}`)} · ${formatLineMonth(line.month)}`,
      calculation:
        line.pct === null
          ? t('minimum', { amount: formatMoney(line.baseAmount) })
          : `${line.pct.toLocaleString(getLocale(language))}% × ${formatMoney(line.baseAmount)}`,
      amount: line.amount,
    })),
    detailBlocks: [
      { type: 'heading', text: t('base') },
      {
        type: 'table',
        columns: [
          { header: t('revenue'), weight: 3 },
          { header: currency, align: 'right' },
        ],
        rows: [...revenueRows, ...carriedRows],
        totalRow: [t('base'), formatMoney(baseAmount)],
      },
    ],
  });
}
