import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The address of every screen, as in `/programs/[id]`, with the fixed ones first. */
export function listRoutes(): string[] {
  return readdirSync(join(__dirname, '../apps/client/src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|\/index|\.tsx/g, '') || '/')
    .sort((a, b) => Number(a.includes('[')) - Number(b.includes('[')));
}
