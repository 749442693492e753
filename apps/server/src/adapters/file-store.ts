import { join } from 'node:path';
import type { Config } from '../config';
import type { FileStore } from '../ports/files';
import { createDiskFileStore } from './disk-files';

export function createFileStore(config: Config): FileStore {
  return createDiskFileStore(join(config.dataDir, 'files'));
}
