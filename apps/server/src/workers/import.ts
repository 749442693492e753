import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../db/open';
import type { Message, Orders } from '../features/imports/public';
import { runImport } from '../features/imports/public';
import { toProblem } from '../http/problem';

const tell = (message: Message): void => parentPort?.postMessage(message);

async function work({ task, database }: Orders): Promise<Message> {
  const db = await openDatabase(database);
  try {
    return { report: await runImport(db, task, (progress) => tell({ progress })) };
  } catch (error) {
    const { status, message, extras } = toProblem(error);
    if (status === 500) throw error;
    return { refusal: { status, message, extras } };
  } finally {
    await db.destroy();
  }
}

tell(await work(workerData));
