// SQLite flushes at three points: a commit, a checkpoint, and the first write to an emptied log. A server commits
// without a flush, and has workers/sqlite-log.ts do all three, so that no request waits for another's disk.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { minute } from '@finlit/shared/time/units';
import Sqlite from 'better-sqlite3';

export type LogTask = 'flush' | 'restart';

/** What `wal_checkpoint` answers: pages in the log, and how many of them are in the database too. */
export interface LogState {
  busy: 0 | 1;
  log: number;
  checkpointed: number;
}

export interface LogReply {
  state?: LogState;
  fault?: { code: string | undefined; message: string };
}

/** 16 MB. */
const mostPages = 4000;
/** Erased data stays in the files until the log is emptied. */
const longestKept = minute;

export function connect(path: string): Sqlite.Database {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // What was acknowledged must survive a power cut, and what was erased must not linger in free pages.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  return database;
}

/** A connection in a transaction cannot ask this. */
export function readLogState(database: Sqlite.Database): LogState {
  return database.prepare('pragma wal_checkpoint(noop)').get() as LogState;
}

export class WriteAheadLog {
  private thread: Worker | null = null;
  private lastInLine: Promise<unknown> = Promise.resolve();
  private nextFlush: Promise<void> | null = null;
  private restartAt = { pages: mostPages, time: performance.now() + longestKept };
  /** After a failed flush the system may drop those pages and report success for the next, so the log has a gap. */
  private hasGap = false;

  constructor(
    private readonly path: string,
    private readonly script: string,
  ) {}

  /** Ends once every commit so far is on the disk. Those made during one flush share the next. */
  flush(): Promise<void> {
    this.nextFlush ??= this.inTurn(async () => {
      this.nextFlush = null;
      if (!this.hasGap) {
        await this.ask('flush').catch(() => {
          this.hasGap = true;
        });
      }
      // Whatever the cause, this must not read as a refusal: the commit is made, and may yet last.
      if (this.hasGap) await this.empty().catch(unconfirmed);
    });
    return this.nextFlush;
  }

  /** Ask while holding the write lock, so that no other process empties the log between this and the write. */
  needsRestart({ log, checkpointed }: LogState): boolean {
    const { pages, time } = this.restartAt;
    return this.hasGap || log === checkpointed || log >= pages || performance.now() >= time;
  }

  /** Moves the log into the database and begins it anew, unless a long read still needs it. */
  restart(): Promise<void> {
    return this.inTurn(() => this.empty());
  }

  close(): Promise<unknown> {
    return this.inTurn(async () => this.thread?.terminate());
  }

  private async empty(): Promise<void> {
    const state = await this.ask('restart');
    if (this.hasGap && state?.busy)
      throw new Sqlite.SqliteError(
        'A flush failed, and a long read holds up the repair',
        'SQLITE_IOERR_FSYNC',
      );
    this.hasGap = false;
    this.restartAt = { pages: (state?.log ?? 0) + mostPages, time: performance.now() + longestKept };
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastInLine.then(task);
    this.lastInLine = result.catch(() => {});
    return result;
  }

  private async ask(task: LogTask): Promise<LogState | undefined> {
    this.thread ??= new Worker(this.script, { workerData: this.path, execArgv: [] }).on('error', () => {
      this.thread = null;
    });
    // It then keeps the process alive only while an answer is awaited.
    this.thread.unref();
    this.thread.postMessage(task);
    const [{ state, fault }] = (await once(this.thread, 'message')) as [LogReply];
    if (fault) throw new Sqlite.SqliteError(fault.message, fault.code ?? 'SQLITE_IOERR');
    return state;
  }
}

function unconfirmed({ message }: Error): never {
  throw new Sqlite.SqliteError(`The disk did not confirm a write: ${message}`, 'SQLITE_IOERR_UNCONFIRMED');
}
