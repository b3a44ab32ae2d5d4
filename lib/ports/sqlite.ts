export interface SqliteConnection {
  /** Returns the statement's rows, each as an array of column values. Calls may overlap. */
  runStatement(sql: string, parameters: unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** The SQL of each migration in drizzle/, oldest first. */
  migrations: string[];
  open(fileName: string): Promise<SqliteConnection>;
  delete(fileName: string): Promise<void>;
}
