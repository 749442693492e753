import { createHash, randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Config } from '../config';
import { diskFault, type StreamedFile } from '../ports/files';

const pieceBytes = 64 * 1024;

/** A file that has arrived whole. It waits on disk with no name, so that not even a crash leaves it behind. */
export class Upload implements StreamedFile {
  constructor(
    private readonly file: FileHandle,
    readonly size: number,
    readonly md5: string,
  ) {}

  /** Another thread can read it through this. */
  get descriptor(): number {
    return this.file.fd;
  }

  /** A start below zero counts from the end. */
  async read(start: number, length: number): Promise<Buffer> {
    const position = start < 0 ? Math.max(0, this.size + start) : start;
    const { buffer, bytesRead } = await this.file.read(Buffer.allocUnsafe(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  }

  /** A file handle's own stream would close it, and a second attempt needs it. */
  stream(): Readable {
    return Readable.from(this.pieces(), { objectMode: false });
  }

  private async *pieces(): AsyncGenerator<Buffer> {
    for (let start = 0; start < this.size; start += pieceBytes) yield await this.read(start, pieceBytes);
  }
}

async function openNameless({ s3, databaseUrl, dataDir }: Config): Promise<FileHandle> {
  // The system's temporary folder is often in memory, so it serves only where there is no data folder.
  const folder = s3 && databaseUrl ? tmpdir() : dataDir;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, `.upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

/** The upload lasts as long as the task. */
export async function withUpload<Result>(
  config: Config,
  chunks: AsyncIterable<Buffer>,
  task: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const file = await openNameless(config).catch(diskFault);
  try {
    const digest = createHash('md5');
    let size = 0;
    for await (const chunk of chunks) {
      digest.update(chunk);
      size += chunk.length;
      await file.appendFile(chunk).catch(diskFault);
    }
    return await task(new Upload(file, size, digest.digest('base64')));
  } finally {
    await file.close();
  }
}
