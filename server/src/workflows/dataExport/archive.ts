import { basename } from 'node:path/win32';
import { pipeline, type Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { UnitContext } from '../../context.js';
import { streamZip, type ZipEntry } from '../../fileFormats/streamZip.js';
import { openFile } from '../../modules/files/index.js';
import { exportedTables, type ExportedTable } from './exportedTables.js';
import { findColumns, findFileNames, readRows } from './tableQueries.js';

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. A negative number stays a number. */
async function openCsv(context: UnitContext, table: ExportedTable): Promise<Readable> {
  const columns = await findColumns(context, table.name);
  const csv = stringify({
    bom: true,
    header: true,
    columns: columns.map(({ name }) => name),
    quoted_match: /[\r\t;]/,
    cast: { string: (value, { index }) => ({ value, escape_formulas: !columns[index]?.isNumeric }) },
  });
  // A failure destroys `csv`, whose reader gets the error.
  return pipeline(readRows(context, table, columns), csv, () => undefined);
}

async function listEntries(context: UnitContext): Promise<ZipEntry[]> {
  const files = await findFileNames(context);
  return [
    ...exportedTables.map((table) => ({
      path: `tables/${table.name}.csv`,
      compress: true,
      openContent: () => openCsv(context, table),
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
