import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { assertExpectedAmount, formatAmount, sumAmounts } from '../../values/money.js';
import { insertStatement, insertStatementLines, type NewStatement, type Statement } from './queries.js';

/**
 * Stores a statement of the context's unit, whose total is the sum of its lines. Throws 409 `statement_exists`
 * when the month has one, and 409 `amount_changed` when the total is not `expectedAmount`.
 */
export async function issueStatement(
  context: UnitContext,
  { lines, ...values }: NewStatement,
  expectedAmount?: string,
): Promise<Statement> {
  const { currency } = context.unit;
  const total = formatAmount(sumAmounts(lines.map((line) => line.amount)), currency);
  const statement = await insertStatement(context, { ...values, total });
  if (!statement) {
    throw new ConflictError('statement_exists', `month ${values.month} has a ${values.kind} statement`);
  }
  assertExpectedAmount(total, expectedAmount, currency);
  const formattedLines = lines.map((line) => ({ ...line, amount: formatAmount(line.amount, currency) }));
  await insertStatementLines(context, statement.id, formattedLines);
  return statement;
}
