import { type ChildProcess, type ForkOptions, fork } from 'node:child_process';

/** The channel to the parent closes however the parent ends, so not even `kill -9` leaves a child behind. */
const endWithParent = 'data:text/javascript,process.on("disconnect", () => process.exit())';

export interface Child {
  process: ChildProcess;
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
}

export function startChild(file: string, args: string[], options: ForkOptions): Child {
  const execArgv = ['--import', endWithParent, ...(options.execArgv ?? [])];
  const child = fork(file, args, { ...options, execArgv });
  const ended = new Promise((resolve) => child.once('exit', resolve));
  return {
    process: child,
    ended,
    stop() {
      // Nothing that a child holds outlasts the run, and SQLite loses nothing that was committed.
      child.kill('SIGKILL');
      return ended;
    },
  };
}
