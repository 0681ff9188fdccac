import { runInTransaction, type UnitContext } from '../../context.js';
import { recordParts } from './lines/creditService.js';
import { findOpenLines, insertLinks } from './lines/lineWriteQueries.js';
import { matchCredits, refreshSuggestions } from './matching/matchService.js';
import { clearSheets } from './queries.js';
import type { CommitResult } from './schemas.js';
import { getStatementRow } from './service.js';

// Each batch is one transaction, so the unit's other writes wait for one batch at most.
const BATCH_SIZE = 500;

/** Matches the lines again, and records those that still have the payer that staff saw. Returns their count. */
async function commitBatch(
  context: UnitContext,
  statementId: string,
  payerIdByLineId: Map<string, string | null>,
): Promise<number> {
  const lines = (await findOpenLines(context, [statementId])).filter(({ id }) => payerIdByLineId.has(id));
  const lineParts = (await matchCredits(context, lines)).flatMap(
    ({ line, candidates: [match], isPreselected }) => {
      if (!isPreselected || !match || match.payerId !== payerIdByLineId.get(line.id)) return [];
      return { line, part: { ...match, amount: line.amount } };
    },
  );
  const links = await recordParts(context, lineParts);
  await insertLinks(context, links);
  if (links.length > 0) await clearSheets(context, [statementId]);
  return new Set(links.map(({ lineId }) => lineId)).size;
}

/** Records the preselected matches. A repeat records only those that are still open. */
export async function commitStatement(context: UnitContext, id: string): Promise<CommitResult> {
  await getStatementRow(context, id);
  const lines = (await findOpenLines(context, [id])).filter(({ status }) => status === 'matched');
  let recordedCount = 0;
  for (let offset = 0; offset < lines.length; offset += BATCH_SIZE) {
    const batch = new Map(lines.slice(offset, offset + BATCH_SIZE).map((line) => [line.id, line.payerId]));
    const isLastBatch = offset + BATCH_SIZE >= lines.length;
    await runInTransaction(context, async (transaction) => {
      recordedCount += await commitBatch(transaction, id, batch);
      if (isLastBatch) await refreshSuggestions(transaction, [id]);
    });
  }
  return { recordedCount, skippedCount: lines.length - recordedCount };
}
