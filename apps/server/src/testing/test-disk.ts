import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** The settings that give a process a disk with slow flushes. The library that does it is compiled into the folder. */
export function slowDiskSettings(folder: string, flushMilliseconds: number): Record<string, string> {
  const library = join(folder, 'test-disk.so');
  if (process.platform !== 'linux') throw new Error('A slow disk can be simulated only on Linux.');
  try {
    execFileSync('cc', [
      '-O2',
      '-shared',
      '-fPIC',
      '-o',
      library,
      join(import.meta.dirname, 'test-disk.c'),
      '-ldl',
    ]);
  } catch (cause) {
    throw new Error('Simulating a slow disk needs a C compiler, as "cc" on the path.', { cause });
  }
  return { LD_PRELOAD: library, DISK_FLUSH_MILLISECONDS: String(flushMilliseconds) };
}
