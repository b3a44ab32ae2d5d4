import type { DatabaseFiles, SqliteConnection } from '@/lib/ports/sqlite';

interface Fault {
  kind: 'hold' | 'fail';
  /** Selects the affected statements by their SQL. */
  pattern: RegExp;
}

/** Holds or fails SQL statements, so that a test can reach loading, saving and error states. */
export class DatabaseFaults {
  /** Excludes held statements. */
  runningStatementCount = 0;
  private fault: Fault | null = null;
  private readonly releaseCallbacks: (() => void)[] = [];

  /** Replaces the current fault. A held statement continues under the new one. */
  setFault(fault: Fault | null): void {
    this.fault = fault;
    this.releaseCallbacks.splice(0).forEach((release) => release());
  }

  wrapFiles(files: DatabaseFiles): DatabaseFiles {
    return { ...files, open: async (fileName) => this.wrapConnection(await files.open(fileName)) };
  }

  private hasFault(kind: Fault['kind'], sql: string): boolean {
    return this.fault?.kind === kind && this.fault.pattern.test(sql);
  }

  private wrapConnection(connection: SqliteConnection): SqliteConnection {
    return {
      ...connection,
      runStatement: async (sql, ...rest) => {
        while (this.hasFault('hold', sql)) {
          await new Promise<void>((resolve) => this.releaseCallbacks.push(resolve));
        }
        if (this.hasFault('fail', sql)) throw new Error(`Injected failure of: ${sql}`);
        this.runningStatementCount++;
        return connection.runStatement(sql, ...rest).finally(() => this.runningStatementCount--);
      },
    };
  }
}
