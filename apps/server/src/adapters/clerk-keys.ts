import { minute, second } from '@finlit/shared/time/units';
import { createLocalJWKSet, errors, type JSONWebKeySet, type JWTVerifyGetKey } from 'jose';
import type { Clock } from '../ports/clock';

const refreshAfter = 5 * minute;
/** Tokens with made-up key ids cannot make us ask more often than this. */
const coolDown = second;

/**
 * Follows Clerk's keys as they rotate. Clerk's SDK and jose's remote set both drop their keys before fetching
 * new ones, which would fail every request during an outage. This keeps them, and refreshes in the background.
 */
export function followKeys(fetchKeys: () => Promise<JSONWebKeySet>, clock: Clock): JWTVerifyGetKey {
  let keys: JWTVerifyGetKey = createLocalJWKSet({ keys: [] });
  let askedAt = Number.NEGATIVE_INFINITY;
  let latest: Promise<void> = Promise.resolve();

  function refreshIfOlderThan(age: number): Promise<void> {
    if (clock.now() - askedAt < age) return latest;
    askedAt = clock.now();
    latest = fetchKeys().then((fresh) => {
      keys = createLocalJWKSet(fresh);
    });
    return latest;
  }

  return async (header, token) => {
    refreshIfOlderThan(refreshAfter).catch(() => {});
    try {
      return await keys(header, token);
    } catch (error) {
      if (!(error instanceof errors.JWKSNoMatchingKey)) throw error;
      await refreshIfOlderThan(coolDown);
      return keys(header, token);
    }
  };
}
