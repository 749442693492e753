// Kysely's own SQLite driver has one connection, so an open transaction would hold up every read, and
// waiting for another process's lock would block the event loop. This one reads on a second connection,
// waits for the write lock asynchronously, and keeps prepared statements.
import { setTimeout as sleep } from 'node:timers/promises';
import { second } from '@finlit/shared/time/units';
import Sqlite from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { PreparedQuery } from './prepared';

const longestWait = 20 * second;

type Run = (parameters: readonly unknown[]) => QueryResult<unknown>;

function toRun(statement: Sqlite.Statement): Run {
  if (!statement.reader)
    return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  // The native module takes twice as long to make an object as an array, so the objects are made here.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return (parameters) => ({
    rows: (statement.all(parameters) as unknown[][]).map((values) => {
      const row = { ...blank };
      for (let index = 0; index < names.length; index++) {
        if (values[index] !== null) row[names[index] as string] = values[index];
      }
      return row;
    }),
  });
}

/** SQLite plans a statement again each time that a bare LIMIT is bound, but not when it is an expression. */
class Compiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

class Handle {
  readonly database: Sqlite.Database;
  private readonly statements = new LRUCache<string, Run>({
    maxSize: 400_000,
    sizeCalculation: (_, sql) => sql.length,
  });

  constructor(path: string) {
    this.database = new Sqlite(path);
    this.database.pragma('journal_mode = WAL');
    // What was acknowledged must survive a power cut, and what was erased must not linger in free pages.
    this.database.pragma('synchronous = FULL');
    this.database.pragma('secure_delete = ON');
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    let run = this.statements.get(sql);
    if (!run) {
      run = toRun(this.database.prepare(sql));
      this.statements.set(sql, run);
    }
    return run(parameters) as QueryResult<Row>;
  }
}

class Reader extends Handle {
  // It changes with every commit by another connection, in any process, and this connection never writes.
  private readonly dataVersion = this.database.prepare('pragma data_version').pluck();
  private keptAtVersion: unknown;
  private readonly kept = new LRUCache<string, QueryResult<unknown>>({
    maxSize: 60_000,
    sizeCalculation: ({ rows }) => rows.length + 10,
  });

  /** A repeated query gets its last rows again only while nothing at all has been written, so they are never stale. */
  override run<Row>(query: PreparedQuery): QueryResult<Row> {
    if (query.repeatKey === undefined) return super.run(query);
    const version = this.dataVersion.get();
    if (version !== this.keptAtVersion) this.kept.clear();
    this.keptAtVersion = version;
    const key = query.repeatKey + JSON.stringify(query.parameters);
    let result = this.kept.get(key);
    if (!result) {
      result = super.run(query);
      this.kept.set(key, result);
    }
    return result as QueryResult<Row>;
  }
}

class Writer extends Handle {
  private lastInLine: Promise<void> = Promise.resolve();

  constructor(path: string) {
    super(path);
    this.database.pragma('busy_timeout = 0');
  }

  /** Waits for this process's turn, then for the file's lock. Gives the function that ends the turn. */
  async begin(): Promise<() => void> {
    const deadline = Date.now() + longestWait;
    const ahead = this.lastInLine;
    let endTurn = (): void => {};
    this.lastInLine = new Promise((resolve) => {
      endTurn = resolve;
    });
    await ahead;
    while (true) {
      try {
        this.database.exec('begin immediate');
        return endTurn;
      } catch (error) {
        const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!isBusy || Date.now() > deadline) {
          endTurn();
          throw error;
        }
        await sleep(1 + Math.random() * 10);
      }
    }
  }
}

class Connection implements DatabaseConnection {
  private endTurn: (() => void) | null = null;

  constructor(
    private readonly reader: Handle,
    private readonly writer: Writer,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.endTurn) return this.writer.run(query);
    if (/^\s*(select|with|explain|pragma|vacuum into)\b/i.test(query.sql)) return this.reader.run(query);
    await this.begin();
    try {
      const result = this.writer.run<Row>(query);
      this.commit();
      return result;
    } finally {
      this.rollBack();
    }
  }

  async begin(): Promise<void> {
    this.endTurn = await this.writer.begin();
  }

  commit(): void {
    this.writer.database.exec('commit');
    this.release();
  }

  rollBack(): void {
    if (this.endTurn && this.writer.database.inTransaction) this.writer.database.exec('rollback');
    this.release();
  }

  private release(): void {
    this.endTurn?.();
    this.endTurn = null;
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would outlast what PlanetScale allows.');
  }
}

function createDriver(path: string): Driver {
  const writer = new Writer(path);
  const reader = new Reader(path);
  return {
    init: async () => {},
    acquireConnection: async () => new Connection(reader, writer),
    releaseConnection: async () => {},
    beginTransaction: (connection: Connection) => connection.begin(),
    commitTransaction: async (connection: Connection) => connection.commit(),
    rollbackTransaction: async (connection: Connection) => connection.rollBack(),
    async destroy() {
      reader.database.close();
      writer.database.close();
    },
  };
}

/** SQLite can roll back a schema change, which also keeps two starting servers from migrating at once. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function createSqliteDialect(path: string): Dialect {
  return {
    createDriver: () => createDriver(path),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
