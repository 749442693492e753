import { join } from 'node:path';
import type { Config } from '../config';
import type { FileStore } from '../ports/files';
import { createDiskFileStore } from './disk-files';

export function createFileStore({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): FileStore {
  if (!s3) return createDiskFileStore(join(dataDir, 'files'));
  // The SDK is large, so only an installation that uses S3 loads it.
  const store = import('./s3-files').then(({ createS3FileStore }) => createS3FileStore(s3));
  return {
    put: async (key, content) => (await store).put(key, content),
    get: async (key) => (await store).get(key),
    remove: async (key) => (await store).remove(key),
    list: async () => (await store).list(),
  };
}
