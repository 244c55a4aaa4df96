export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  /** Meaningful after INSERT, UPDATE and DELETE only. */
  changedRowCount: number;
}

export interface DatabaseConnection {
  /**
   * Runs exactly one statement with positional (`?`) parameters. A whole number beyond 32 bits is
   * bound as REAL. The message of a rejection contains SQLite's message; there is no error code.
   */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

/** SQLite with FTS5. A database is identified by its file name, such as `vault.sqlite`. */
export interface DatabaseDriver {
  /** Creates the database when it is absent. */
  open(name: string): Promise<DatabaseConnection>;
  /** The names of the databases that exist, in any order. */
  listNames(): Promise<string[]>;
  /** The value to bind in `ATTACH DATABASE ? AS …`. */
  getAttachPath(name: string): string;
  /** Bytes of the database and its write-ahead log; 0 when it is absent. */
  getSize(name: string): Promise<number>;
  /** Renames a closed database together with its write-ahead log. */
  rename(name: string, newName: string): Promise<void>;
  /** Removes a closed database together with its write-ahead log; resolves when it is absent. */
  remove(name: string): Promise<void>;
}
