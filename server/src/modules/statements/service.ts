import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { insertStatementLines, insertStatements, type NewStatement, type Statement } from './queries.js';

/**
 * Stores statements of any units. Each total is the sum of its lines. Throws 409 `statement_exists` when a month
 * has one. The caller checks that the actor may write in those units.
 */
export async function issueUnitStatements(
  context: Context,
  newStatements: (NewStatement & { unitId: string; currency: string })[],
): Promise<[Statement, ...Statement[]]> {
  const values = newStatements.map(({ lines, currency, ...columns }) => ({
    ...columns,
    id: randomUUID(),
    total: formatAmount(sumAmounts(lines.map((line) => line.amount)), currency),
    lines: lines.map((line) => ({ ...line, amount: formatAmount(line.amount, currency) })),
  }));
  const [firstStatement, ...otherStatements] = await insertStatements(context, values);
  if (!firstStatement || otherStatements.length + 1 < values.length) {
    throw new ConflictError('statement_exists', `month ${values[0]?.month} has a statement`);
  }
  await insertStatementLines(context, values);
  return [firstStatement, ...otherStatements];
}
