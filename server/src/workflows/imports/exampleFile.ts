import type { RequestContext } from '../../context.js';
import { headerCellStyle, writeWorkbook } from '../../fileFormats/workbook.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { addCalendarMonths, getMonthStart } from '../../values/dates.js';

const COLUMN_WIDTH = 22;
const DATE_FORMAT = 'yyyy-mm-dd';

/** A workbook with the headers in the actor's language and two rows that import as they are. */
export async function createExampleFile({ actor, today }: RequestContext): Promise<FileResponse> {
  const t = getTranslator(actor.language, 'imports');
  const { fileName, headers } = t('exampleFile', { returnObjects: true });
  const dueDate = addCalendarMonths(getMonthStart(today), 1);
  const rows = [
    [
      'Laura Silva',
      '00123456789',
      new Date('2012-05-14'),
      null,
      null,
      'Daniel Silva',
      '+55 11 98888-0002',
      null,
      350,
      new Date(dueDate),
    ],
    ['Marco Díaz', '98765432100', new Date('1995-11-23'), '+55 11 98888-0003', 'marco@example.com'],
  ];
  const headerRow = headers.map((value) => ({ value, ...headerCellStyle }));
  const columns = headers.map(() => ({ width: COLUMN_WIDTH }));
  const content = await writeWorkbook([{ data: [headerRow, ...rows], columns, dateFormat: DATE_FORMAT }]);
  return {
    content,
    fileName,
    contentType: 'xlsx',
  };
}
