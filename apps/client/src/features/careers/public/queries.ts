import type { SeekerFilters } from '@finlit/shared/careers/contract';
import { deviceTimeZone } from '#/platform/time-zone';

/** What `GET /postings` is asked. A deadline passes at midnight where she is. */
export function openings(filters: SeekerFilters = {}): { query: SeekerFilters } {
  return { query: { ...filters, timeZone: deviceTimeZone() } };
}
