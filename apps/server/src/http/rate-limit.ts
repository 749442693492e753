import { minute } from '@finlit/shared/time/units';
import { LRUCache } from 'lru-cache';
import type { Viewer } from '../db/viewers';
import type { Clock } from '../ports/clock';
import { tooMany } from './problem';

const writeLimits = {
  // A class shares one address: 300 people can each ask for codes, mistype them and set up a profile.
  address: { count: 3000, window: 10 * minute, says: 'from one network in 10 minutes' },
  member: { count: 300, window: minute, says: 'a minute' },
  staff: { count: 20_000, window: minute, says: 'a minute' },
};

/** Counts writes in this process: by person where there is one, and otherwise by network address. */
export function createWriteLimiter(clock: Clock): (viewer: Viewer | null, address: string) => void {
  const windows = new LRUCache<string, { count: number; endsAt: number }>({ max: 20_000 });
  return (viewer, address) => {
    const personal = viewer?.role === 'staff' ? writeLimits.staff : writeLimits.member;
    const limit = viewer ? personal : writeLimits.address;
    const key = viewer?.id ?? address;
    const now = clock.now();
    const last = windows.get(key);
    const current = last && last.endsAt > now ? last : { count: 0, endsAt: now + limit.window };
    windows.set(key, current);
    if (++current.count > limit.count) {
      throw tooMany(
        `The limit is ${limit.count} changes ${limit.says}. Wait a little, then try again.`,
        current.endsAt - now,
      );
    }
  };
}
