import { minute } from '@finlit/shared/time/units';

/** Servers' clocks may differ a little. A stored "now" that lies further ahead came from a clock that was wrong. */
export const clockTolerance = minute;

export interface Clock {
  /** Milliseconds since 1970, UTC. */
  now(): number;
}
