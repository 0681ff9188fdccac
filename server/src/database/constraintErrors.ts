import pg from 'pg';

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

/** True for a value that PostgreSQL cannot store: NUL in text, or a number or date out of range. */
export function isUnstorableValue(error: unknown): boolean {
  const codes = ['22021', '22P05', '22003', '22007', '22008'];
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}
