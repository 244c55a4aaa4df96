// The drivers report SQLite's message and no code.

const hasMessage = (error: unknown, pattern: RegExp): boolean =>
  pattern.test(String((error as Error | undefined)?.message));

/** SQLITE_CORRUPT and SQLITE_NOTADB. A locked file, a full disk or an I/O error is no corruption. */
export const isCorruptionError = (error: unknown): boolean =>
  hasMessage(
    error,
    /database disk image is malformed|file is not a database|malformed database schema|unsupported file format|fts5: corrupt|invalid fts5 file format/i,
  );

/** The statement was refused because of the values that it was given. */
export const isDataError = (error: unknown): boolean =>
  hasMessage(
    error,
    /constraint failed|malformed JSON|JSON nested too deep|cannot store \w+ value|datatype mismatch/i,
  );

/** Damage can also show as a value or a schema that the app never wrote. */
export const isUnreadableTableError = (error: unknown): boolean =>
  isCorruptionError(error) ||
  hasMessage(error, /JSON cannot hold BLOB|too big|no such (table|column)/i);
