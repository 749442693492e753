import type { Readable } from 'node:stream';

export interface FileStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null where there is no such file. */
  get(key: string): Promise<Readable | null>;
  /** Removing a file that is already gone is not a fault. */
  remove(key: string): Promise<void>;
  /** Every file's key, for backups. */
  list(): Promise<string[]>;
}

/** The store is slow, away or refusing. The message is for the operator, and a request gets 503. */
export class FileStoreFault extends Error {}
