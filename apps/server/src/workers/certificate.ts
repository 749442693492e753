import { parentPort } from 'node:worker_threads';
import type { CertificateOrder } from '../features/certificates/public';
import { drawHere } from '../features/certificates/public';

parentPort?.on('message', async (order: CertificateOrder) => parentPort?.postMessage(await drawHere(order)));
