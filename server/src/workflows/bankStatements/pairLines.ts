import { createHash, randomUUID } from 'node:crypto';
import { toComparisonKey } from '../../values/words.js';
import { groupBy } from '../../values/groupBy.js';
import { findSenderName, parseMemo } from './matching/memo.js';
import type { ParsedLine } from './reading/parsedStatement.js';

export type StoredLine = ParsedLine & { id: string; memoDigest: string };

export function calculateDigest(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('base64url');
}

/**
 * What identifies a transaction among those of one day and amount, most reliable first. A bank words the same
 * transaction differently in each format, and some number their transactions anew in each file.
 */
const identityGetters: ((line: StoredLine) => string | undefined)[] = [
  ({ memoDigest }) => memoDigest,
  ({ memo }) => findSenderName(parseMemo(memo)),
  ({ reference }) => (reference && /[^0]/.test(reference) ? reference : undefined),
];

/** A sheet names no account, so its lines can be of any. */
function canShareAccount(first: ParsedLine, second: ParsedLine): boolean {
  return !first.account || !second.account || first.account === second.account;
}

/** Pairs each uploaded line with at most one stored line, so two equal transfers on one day stay two. */
export function pairLines(
  uploadedLines: ParsedLine[],
  storedLines: StoredLine[],
): { repeatedIds: string[]; newLines: StoredLine[] } {
  const repeatedIds = new Set<string>();
  let newLines = uploadedLines.map((line) => ({
    ...line,
    id: randomUUID(),
    memoDigest: calculateDigest(toComparisonKey(line.memo)),
  }));
  for (const getIdentity of identityGetters) {
    const getKey = (line: StoredLine): string | undefined => {
      const identity = getIdentity(line);
      return identity && `${line.date} ${line.amount} ${identity}`;
    };
    const unpairedLines = storedLines.filter(({ id }) => !repeatedIds.has(id));
    if (unpairedLines.length === 0) break;
    const linesByKey = groupBy(unpairedLines, getKey);
    newLines = newLines.filter((line) => {
      const key = getKey(line);
      const equalLines = key ? linesByKey.get(key) : undefined;
      const storedLine = equalLines?.find(
        (other) => !repeatedIds.has(other.id) && canShareAccount(line, other),
      );
      if (storedLine) repeatedIds.add(storedLine.id);
      return !storedLine;
    });
  }
  return { repeatedIds: [...repeatedIds], newLines };
}
