import { execFileSync } from 'node:child_process';

/** Tests that start the built command, a worker thread or the starter content need the build to be current. */
export function setup(): void {
  execFileSync(process.execPath, ['scripts/prepare.js', 'server'], { stdio: 'inherit' });
}
