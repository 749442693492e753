import type { Readable } from 'node:stream';

export interface FileStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null where there is no such file. */
  get(key: string): Promise<Readable | null>;
  /** Removing a file that is already gone is not a fault. */
  remove(key: string): Promise<void>;
}
