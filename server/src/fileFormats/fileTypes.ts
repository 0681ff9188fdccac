export const contentTypes = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  html: 'text/html',
  ics: 'text/calendar',
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  aac: 'audio/aac',
  amr: 'audio/amr',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  ogg: 'audio/ogg',
  wav: 'audio/wav',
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

// Matched against the first 12 bytes, read as Latin-1. An MP4 brand other than M4A can also hold video.
const audioSignatures = [
  ['aac', /^\xff[\xf1\xf9]/],
  ['amr', /^#!AMR/],
  ['m4a', /^.{4}ftyp(M4A |mp42|isom)/s],
  ['mp3', /^(ID3|\xff[\xe3\xf2\xf3\xfa\xfb])/],
  ['ogg', /^OggS/],
  ['wav', /^RIFF.{4}WAVE/s],
] as const;

export function getAudioType(content: Buffer): (typeof audioSignatures)[number][0] | undefined {
  const prefix = content.toString('latin1', 0, 12);
  return audioSignatures.find(([, signature]) => signature.test(prefix))?.[0];
}

/** A name that every phone's file system accepts. */
export function toFileName(title: string, extension: string): string {
  const baseName = title.replace(/[\p{Cc}\\/:*?"<>|#%\s]+/gu, ' ').trim();
  return `${[...baseName].slice(0, 80).join('')}.${extension}`;
}
