import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { ImportReport } from '@finlit/shared/imports/contract';
import type { Config } from '../../config';
import { Problem } from '../../http/problem';
import type { ImportTask } from './importer';

export interface Orders {
  task: ImportTask;
  database: Pick<Config, 'databaseUrl' | 'dataDir' | 'databaseTimeout'>;
}

export type Message =
  | { progress: number }
  | { report: ImportReport }
  | { refusal: Pick<Problem, 'status' | 'message' | 'extras'> };

const mostHeapMegabytes = 1024;

/** Reading a large file takes seconds, and SQLite blocks whichever thread calls it, so an import has one of its own. */
export function importOnThread(
  config: Config,
  task: ImportTask,
  onProgress: (share: number) => void,
): Promise<ImportReport> {
  const { installDir, databaseUrl, dataDir, databaseTimeout } = config;
  const worker = new Worker(join(installDir, 'workers/import.js'), {
    workerData: { task, database: { databaseUrl, dataDir, databaseTimeout } } satisfies Orders,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: mostHeapMegabytes },
  });
  return new Promise<ImportReport>((resolve, reject) => {
    worker.on('message', (message: Message) => {
      if ('progress' in message) onProgress(message.progress);
      else if ('report' in message) resolve(message.report);
      else reject(new Problem(message.refusal.status, message.refusal.message, message.refusal.extras));
    });
    worker.on('error', (error: NodeJS.ErrnoException) =>
      reject(
        error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new Problem(413, 'This file is too large to open. Save only the list itself as CSV.')
          : error,
      ),
    );
    worker.on('exit', () => reject(new Error('The import thread ended without an answer')));
  }).finally(() => worker.terminate());
}
