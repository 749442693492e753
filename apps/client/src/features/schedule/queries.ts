import type { ScheduleItem, Session } from '@finlit/shared/schedule/contract';
import { useQueryClient } from '@tanstack/react-query';
import { isWithdrawn } from '#/api/failure';
import { type Loaded, useList, useRead } from '#/api/hooks';

/** What is coming, soonest first. Home, Schedule and a session's screen share this one saved list. */
export function useSchedule({ enabled } = { enabled: true }): Loaded<ScheduleItem[]> {
  return useList('GET /me/schedule', {}, { keepOffline: true, enabled });
}

export function usePastSchedule({ enabled } = { enabled: true }): Loaded<ScheduleItem[]> {
  return useList('GET /me/schedule', { query: { when: 'past' } }, { keepOffline: true, enabled });
}

export type OpenedSession = ScheduleItem & Partial<Session>;

/** The saved schedule stands in until the server answers, so a session opens offline, as last seen, even the first time. */
export function useSession(id: string): Loaded<OpenedSession> {
  const own = useRead('GET /sessions/:id', { params: { id } }, { keepOffline: true });
  const coming = useSchedule({ enabled: false }).data ?? [];
  const past = usePastSchedule({ enabled: false }).data ?? [];
  const cache = useQueryClient().getQueryCache();
  if (isWithdrawn(own.error)) return own;
  const listed = [...coming, ...past].find((item) => item.id === id);
  const savedAt = (...queryKey: unknown[]): number =>
    Math.max(0, ...cache.findAll({ queryKey }).map(({ state }) => state.dataUpdatedAt));
  const listIsNewer = savedAt('GET /me/schedule') > savedAt('GET /sessions/:id', { params: { id } });
  return { ...own, data: listed && listIsNewer ? { ...own.data, ...listed } : own.data };
}
