import writeExcelFile, { type FileContent, type Sheet } from 'write-excel-file/node';

export const headerCellStyle = { fontWeight: 'bold', backgroundColor: '#ECEEFB' } as const;

export function writeWorkbook(sheets: Sheet<FileContent>[]): Promise<Buffer> {
  // Without a default font, a bold cell gets a different typeface from its neighbours.
  return writeExcelFile(sheets, { fontFamily: 'Calibri', fontSize: 11 }).toBuffer();
}
