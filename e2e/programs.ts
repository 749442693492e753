import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Where CI puts the programs that it takes from conda-forge. */
export const toolsFolder = join(process.env.FINLIT_TOOLS ?? '/tmp/finlit-tools', 'bin');

/** The path in `setting`, or else the first of these programs on the path or among the tools. */
export function findProgram(setting: string, ...names: string[]): string {
  const folders = [...(process.env.PATH ?? '').split(delimiter), toolsFolder];
  const candidates = folders.flatMap((folder) => names.map((name) => join(folder, name)));
  const found = process.env[setting] ?? candidates.find(existsSync);
  if (!found) throw new Error(`Install ${names[0]}, or set ${setting} to its path.`);
  return found;
}
