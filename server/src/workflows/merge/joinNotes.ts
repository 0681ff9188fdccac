/** Both notes, one per line. Equal notes are kept once. */
export function joinNotes(keptNote: string | null, duplicateNote: string | null): string | null {
  return [...new Set([keptNote, duplicateNote])].filter(Boolean).join('\n') || null;
}
