import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { type Loaded, useList } from '#/api/hooks';
import { latestByProgram } from './status';

export const allEnrollments = { query: { limit: 200 } };

/** Where she stands in each program that she has not left. */
export function useMyEnrollments({ enabled } = { enabled: true }): Loaded<Enrollment[]> {
  const { data, error, refetch } = useList('GET /me/enrollments', allEnrollments, {
    keepOffline: true,
    enabled,
  });
  return {
    data: data && latestByProgram(data).filter(({ status }) => status !== 'withdrawn'),
    error,
    refetch,
  };
}
