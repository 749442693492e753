import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import { type Loaded, useList } from '#/api/hooks';

/** What is coming, soonest first. Home, Schedule and a session's screen share this one saved list. */
export function useSchedule({ enabled } = { enabled: true }): Loaded<ScheduleItem[]> {
  return useList('GET /me/schedule', {}, { keepOffline: true, enabled });
}

export function usePastSchedule({ enabled } = { enabled: true }): Loaded<ScheduleItem[]> {
  return useList('GET /me/schedule', { query: { when: 'past' } }, { keepOffline: true, enabled });
}
