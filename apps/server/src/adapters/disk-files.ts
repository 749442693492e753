import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { diskFault, type FileStore } from '../ports/files';

function ifMissing<Value>(value: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => {
    if (error.code === 'ENOENT') return value;
    throw error;
  };
}

/** A new name outlasts a power cut only once its folder is flushed. Windows and some network disks cannot do that. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  try {
    await folder.sync();
  } catch (error) {
    if (!/^(EPERM|EINVAL|ENOTSUP)$/.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
  } finally {
    await folder.close();
  }
}

export function createDiskFileStore(folder: string): FileStore {
  const pathOf = (key: string): string => join(folder, basename(key));
  return {
    async put(key, content) {
      // A file gets its name only once it is whole, so neither a crash nor a backup sees half of one.
      const draft = join(folder, `.${randomUUID()}`);
      try {
        if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushFolder(dirname(folder));
        await writeFile(draft, content instanceof Uint8Array ? content : content.stream(), { flush: true });
        await rename(draft, pathOf(key));
        await flushFolder(folder);
      } catch (cause) {
        await rm(draft, { force: true }).catch(() => {});
        diskFault(cause);
      }
    },
    get: (key) => open(pathOf(key)).then((file) => file.createReadStream(), ifMissing(null)),
    remove: (key) => rm(pathOf(key), { force: true }),
    list: () => readdir(folder).then((names) => names.filter((name) => !name.startsWith('.')), ifMissing([])),
  };
}
