export const contentTypes = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  html: 'text/html',
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
} as const;

// compound is the container of .doc, .xls and password-protected Office files.
const signatures = [
  ['zip', '504b0304'],
  ['compound', 'd0cf11e0'],
  ['pdf', '25504446'],
  ['jpg', 'ffd8ff'],
  ['png', '89504e47'],
] as const;

export type BinaryType = (typeof signatures)[number][0];

/** The type that the first bytes declare. A file's name and its claimed content type are often wrong. */
export function getBinaryType(content: Buffer): BinaryType | undefined {
  const prefix = content.toString('hex', 0, 4);
  return signatures.find(([, signature]) => prefix.startsWith(signature))?.[0];
}

/** A name that every phone's file system accepts. */
export function toFileName(title: string, extension: string): string {
  const baseName = title.replace(/[\p{Cc}\\/:*?"<>|#%\s]+/gu, ' ').trim();
  return `${[...baseName].slice(0, 80).join('')}.${extension}`;
}
