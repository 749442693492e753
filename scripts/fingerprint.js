import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export function listFiles(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}

/** Changes whenever a file at or under one of these paths does. */
export function fingerprint(inputs) {
  // Native modules are compiled for one major version of Node.
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of inputs.filter(existsSync).flatMap(listFiles))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
