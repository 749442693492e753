import { uptime } from 'node:os';
import { second } from '@finlit/shared/time/units';
import type { Logger } from 'pino';
import type { Clock } from '../ports/clock';

/** In milliseconds. Only `wall` can be set, and only `running` stops while the computer sleeps. */
export interface TimeSources {
  wall(): number;
  running(): number;
  sinceBoot(): number;
}

const system: TimeSources = {
  wall: () => Date.now(),
  running: () => performance.now(),
  sinceBoot: () => uptime() * second,
};

const smallestJump = 5 * second;
const proofOfJump = 30 * second;

const isSameTime = (one: number, other: number): boolean => Math.abs(one - other) < smallestJump;

/**
 * The computer's time, except that a jump is believed only once it has lasted. A moment of wrong time would send
 * reminders early, drop waiting messages as expired, end sign-ins, and put every next run and rate window hours off.
 */
export function createSystemClock(log: Pick<Logger, 'warn'>, { wall, running, sinceBoot } = system): Clock {
  let startedAt = wall() - running();
  let bootedAt = wall() - sinceBoot();
  let jump: { startedAt: number; seenAt: number } | null = null;

  function isBelievable(claimed: number): boolean {
    if (isSameTime(claimed, startedAt)) return true;
    // The computer slept, so the time did pass.
    if (isSameTime(wall() - sinceBoot(), bootedAt)) return true;
    if (!jump || !isSameTime(claimed, jump.startedAt)) {
      jump = { startedAt: claimed, seenAt: running() };
      log.warn({ seconds: Math.round((claimed - startedAt) / second) }, "the computer's clock jumped");
    }
    return running() - jump.seenAt >= proofOfJump;
  }

  return {
    now() {
      const time = wall();
      const claimed = time - running();
      if (!isBelievable(claimed)) return Math.round(startedAt + running());
      if (jump) bootedAt = time - sinceBoot();
      startedAt = claimed;
      jump = null;
      return time;
    },
  };
}
