// The thread that waits for the disk. Node's own pool would do for a flush, but it is shared with scrypt and gzip.
import { fdatasyncSync, openSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { connect, type LogReply, type LogState, type LogTask, readLogState } from '../db/sqlite-log';

const path: string = workerData;
const database = connect(path);
// Writes wait during a checkpoint, so it gives up soon on a long read, such as a backup's.
database.pragma('busy_timeout = 100');
database.pragma('wal_autocheckpoint = 0');
// A first read makes the log, if there is none. Unlike the other two files it holds no lock that a close would drop.
database.pragma('user_version');
const log = openSync(`${path}-wal`, 'r+');

function restart(): LogState {
  const [{ busy }] = database.pragma('wal_checkpoint(truncate)') as [LogState];
  // Whoever writes first to an empty log has to flush its header, so this changes nothing and comes first.
  database.pragma(`user_version = ${database.pragma('user_version', { simple: true })}`);
  return { ...readLogState(database), busy };
}

function perform(task: LogTask): LogReply {
  try {
    if (task === 'restart') return { state: restart() };
    fdatasyncSync(log);
    return {};
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return { fault: { code, message } };
  }
}

parentPort?.on('message', (task: LogTask) => parentPort?.postMessage(perform(task)));
