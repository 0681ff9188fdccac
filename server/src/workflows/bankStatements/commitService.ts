import { runInTransaction, type UnitContext } from '../../context.js';
import { recordPart } from './lines/creditService.js';
import { findOpenLines, insertLinks, type Link } from './lines/lineWriteQueries.js';
import { matchCredits, refreshSuggestions } from './matching/matchService.js';
import { clearSheets } from './queries.js';
import type { CommitResult } from './schemas.js';
import { getStatementRow } from './service.js';

// Each batch is one transaction, so the unit's other writes wait for one batch at most.
const BATCH_SIZE = 200;

/** Matches the lines again, and records those that still have the payer that staff saw. Returns their count. */
async function commitBatch(
  context: UnitContext,
  statementId: string,
  payerIdByLineId: Map<string, string | null>,
): Promise<number> {
  const lines = (await findOpenLines(context, [statementId])).filter(({ id }) => payerIdByLineId.has(id));
  const links: Link[] = [];
  for (const { line, candidates, isPreselected } of await matchCredits(context, lines)) {
    const [match] = candidates;
    if (!isPreselected || !match || match.payerId !== payerIdByLineId.get(line.id)) continue;
    links.push(...(await recordPart(context, line, { ...match, amount: line.amount })));
  }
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
