// A backup is a gzipped tar of a data folder (finlit.sqlite and files/), with a checksum for each part.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';
import { createGunzip } from 'node:zlib';
import { create, extract } from 'tar';
import { SetupError } from '../../config';

const manifestName = 'finlit-backup.json';
const partNames = /^(finlit-backup\.json|finlit\.sqlite|files\/[^/]+)$/;

async function checksums(folder: string): Promise<Record<string, string>> {
  const files = await readdir(join(folder, 'files')).catch(() => []);
  const sums: Record<string, string> = {};
  for (const name of ['finlit.sqlite', ...files.map((file) => `files/${file}`)]) {
    const hash = createHash('sha256');
    await pipeline(createReadStream(join(folder, name)), hash);
    sums[name] = hash.digest('hex');
  }
  return sums;
}

export async function packFolder(folder: string, archive: string): Promise<void> {
  const sha256 = await checksums(folder);
  await writeFile(join(folder, manifestName), JSON.stringify({ madeAt: new Date(), sha256 }, null, 2));
  await pipeline(
    create({ cwd: folder, gzip: true, portable: true }, [manifestName, ...Object.keys(sha256)]),
    createWriteStream(archive, { mode: 0o600, flush: true }),
  );
}

/** Refuses an archive in which any part is missing, added or changed. */
export async function unpackFolder(archive: string, folder: string): Promise<void> {
  const file = await open(archive);
  try {
    // tar stops reading at its own end mark, and would miss damage that only gzip's checksum shows.
    await pipeline(file.createReadStream(), createGunzip(), createHash('sha256').resume());
    extract({
      file: archive,
      cwd: folder,
      sync: true,
      strict: true,
      filter: (path, entry) => partNames.test(path) && 'type' in entry && entry.type === 'File',
    });
    const { sha256 } = JSON.parse(await readFile(join(folder, manifestName), 'utf8'));
    if (!isDeepStrictEqual(sha256, await checksums(folder))) throw new Error('A checksum differs');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') throw error;
    throw new SetupError(`${archive} is damaged, or is not a backup. Nothing was restored.`);
  }
}
