import { basename } from 'node:path/win32';
import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';
import type { UnitContext } from '../../context.js';
import { streamZip, type ZipEntry } from '../../fileFormats/streamZip.js';
import { openFile } from '../../modules/files/index.js';
import { exportedTables, type ExportedTable } from './exportedTables.js';
import { findColumns, findFileNames, readRowBatches } from './tableQueries.js';

/**
 * Yields one chunk per batch, because each chunk costs a round trip to zlib's thread. Text that a spreadsheet would run
 * as a formula gets a leading apostrophe. A negative number stays a number.
 */
async function* generateCsv(context: UnitContext, table: ExportedTable): AsyncGenerator<string> {
  const columns = await findColumns(context, table.name);
  const options: Options = {
    quoted_match: /[\r\t;]/,
    escape_formulas: true,
    // Returning options is slow, so only the cells that need them do.
    cast: {
      string: (value, { index }) =>
        columns[index]?.isNumeric && value.startsWith('-') ? { value, escape_formulas: false } : value,
    },
  };
  yield stringify([columns.map(({ name }) => name)], { bom: true });
  for await (const rows of readRowBatches(context, table, columns)) yield stringify(rows, options);
}

async function listEntries(context: UnitContext): Promise<ZipEntry[]> {
  const files = await findFileNames(context);
  return [
    ...exportedTables.map((table) => ({
      path: `tables/${table.name}.csv`,
      compress: true,
      openContent: async () => Readable.from(generateCsv(context, table), { objectMode: false }),
    })),
    ...files.map(({ key, name }) => ({
      path: `files/${key} ${basename(name)}`,
      compress: false,
      openContent: async () => (await openFile(context, key)).content,
    })),
  ];
}

/** Streams the unit's ZIP file. Progress is the share of entries written. */
export async function openArchive(
  context: UnitContext,
  reportProgress: (progressPct: number) => Promise<void>,
): Promise<Readable> {
  const entries = await listEntries(context);
  return streamZip(
    entries.map((entry, index) => ({
      ...entry,
      async openContent() {
        await reportProgress(Math.floor((100 * index) / entries.length));
        return entry.openContent();
      },
    })),
  );
}
