import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { requireCustomPlan } from './preparedStatements.js';

function matchSubstring(column: string, substring: string): RawBuilder<SqlBool> {
  const pattern = `%${substring.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${sql.ref(column)} like to_search_text(${pattern})`;
}

/**
 * Matches rows whose `column`, a `to_search_text` value, contains every word of `search`.
 * A word with a digit also matches without its punctuation, as phones and document ids are indexed.
 */
export function matchSearch(column: string, search: string): RawBuilder<SqlBool> {
  const conditions = search
    .trim()
    .split(/\s+/)
    .map((word) => {
      const literalMatch = matchSubstring(column, word);
      if (!/\d/.test(word)) return literalMatch;
      return sql`(${literalMatch} or ${matchSubstring(column, word.replace(/[^\p{L}\d]/gu, ''))})`;
    });
  return requireCustomPlan(sql`(${sql.join(conditions, sql` and `)})`);
}
