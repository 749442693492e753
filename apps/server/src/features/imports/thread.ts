import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { ImportReport } from '@finlit/shared/imports/contract';
import { minute } from '@finlit/shared/time/units';
import pLimit from 'p-limit';
import type { Config } from '../../config';
import { Problem } from '../../http/problem';
import type { ImportTask } from './importer';
import { saveOnlyTheList, tooLarge } from './reading/lines';

export interface Orders {
  task: ImportTask;
  database: Pick<Config, 'databaseUrl' | 'dataDir' | 'databaseTimeout'>;
}

export type Message =
  | { progress: number }
  | { report: ImportReport }
  | { refusal: Pick<Problem, 'status' | 'message' | 'extras'> };

const mostHeapMegabytes = 1024;
/** Many times what the largest list takes. Its first progress comes once the file is read, with nothing yet saved. */
const longestReading = 5 * minute;
/** Each takes a core, and for the largest file a few hundred megabytes. The rest wait, with their files on disk. */
const takeTurn = pLimit(2);

function runThread(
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
  let reading: NodeJS.Timeout | undefined;
  return new Promise<ImportReport>((resolve, reject) => {
    const tooSlow = `This file takes more than ${longestReading / minute} minutes to read. ${saveOnlyTheList}`;
    reading = setTimeout(() => reject(tooLarge(tooSlow)), longestReading);
    worker.on('message', (message: Message) => {
      clearTimeout(reading);
      if ('progress' in message) onProgress(message.progress);
      else if ('report' in message) resolve(message.report);
      else reject(new Problem(message.refusal.status, message.refusal.message, message.refusal.extras));
    });
    worker.on('error', (error: NodeJS.ErrnoException) =>
      reject(
        error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? tooLarge(
              'This import needs more memory than the server has. Nothing was imported. Split the file, and import each part.',
            )
          : error,
      ),
    );
    worker.on('exit', () => reject(new Error('The import thread ended without an answer')));
  }).finally(() => {
    clearTimeout(reading);
    return worker.terminate();
  });
}

/** Reading a large file takes seconds, and SQLite blocks whichever thread calls it, so an import has one of its own. */
export const importOnThread: typeof runThread = (...orders) => takeTurn(runThread, ...orders);
