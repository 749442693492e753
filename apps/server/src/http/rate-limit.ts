import type { RouteKey } from '@finlit/shared/api/types';
import { formatCount } from '@finlit/shared/text/counts';
import { minute } from '@finlit/shared/time/units';
import { LRUCache } from 'lru-cache';
import { type Clock, clockTolerance } from '../ports/clock';
import type { Caller } from '../ports/identity';
import { tooMany } from './problem';

interface Limit {
  count: number;
  window: number;
  says: string;
}

const limits = {
  // A class shares one address, so these leave room for 300 people to try several times each.
  codes: { count: 3000, window: 10 * minute, says: 'codes from one network in 10 minutes' },
  signedOut: { count: 3000, window: 10 * minute, says: 'of these from one network in 10 minutes' },
  member: { count: 300, window: minute, says: 'changes a minute' },
  staff: { count: 20_000, window: minute, says: 'changes a minute' },
} satisfies Record<string, Limit>;

/**
 * What a device sends on its way in. Were requests counted, anyone on a school's network could shut the school out.
 * They save nothing unless they send a code, which is counted, or name a code, sign-in or device that exists.
 */
const waysIn: RouteKey[] = [
  'POST /auth/code',
  'POST /auth/session',
  'DELETE /auth/session',
  'POST /devices/release',
];

export interface Allowance {
  /** Such as "300 changes a minute". */
  describe(): string;
  /** How long until there is more, or 0 while some is left. */
  wait(): number;
  /** How much has been used, from 0 to 1. */
  shareSpent(): number;
  spend(): void;
}

type Windows = LRUCache<string, { count: number; endsAt: number }>;

/** Each server counts in its own memory, by its own clock. */
const windowsByClock = new WeakMap<Clock, Windows>();

function allowanceOf(clock: Clock, limit: Limit, key: string): Allowance {
  const windows: Windows = windowsByClock.get(clock) ?? new LRUCache({ max: 20_000 });
  windowsByClock.set(clock, windows);
  function current(): { count: number; endsAt: number } {
    const last = windows.get(key);
    const fresh = { count: 0, endsAt: clock.now() + limit.window };
    // A window that ends later than a new one would was opened by a clock that ran ahead.
    return last && last.endsAt > clock.now() && last.endsAt <= fresh.endsAt + clockTolerance ? last : fresh;
  }
  return {
    describe: () => `${formatCount(limit.count)} ${limit.says}`,
    wait: () => (current().count < limit.count ? 0 : current().endsAt - clock.now()),
    shareSpent: () => current().count / limit.count,
    spend: () => void windows.set(key, { ...current(), count: current().count + 1 }),
  };
}

export function codesFromNetwork(clock: Clock, ipAddress: string): Allowance {
  return allowanceOf(clock, limits.codes, `codes ${ipAddress}`);
}

export type WriteLimiter = (caller: Caller | null, ipAddress: string, route: RouteKey) => void;

/** Counts writes by person, with a profile or without. Signed out, each route has a count for each network. */
export function createWriteLimiter(clock: Clock): WriteLimiter {
  return (caller, ipAddress, route) => {
    if (!caller && waysIn.includes(route)) return;
    const personal = caller?.viewer?.role === 'staff' ? limits.staff : limits.member;
    const allowance = caller
      ? allowanceOf(clock, personal, caller.viewer?.id ?? caller.email)
      : allowanceOf(clock, limits.signedOut, `${route} ${ipAddress}`);
    const wait = allowance.wait();
    if (wait > 0) throw tooMany(`The limit is ${allowance.describe()}. Wait a little, then try again.`, wait);
    allowance.spend();
  };
}
