import type { Enrollment } from '@finlit/shared/enrollment/contract';
import { type Loaded, useList } from '#/api/hooks';
import { latestByProgram } from './standing';

export const allEnrollments = { query: { limit: 200 } };

/** Where she stands in each program that she has not left. */
export function useMyEnrollments(): Loaded<Enrollment[]> {
  const { data, error, refetch } = useList('GET /me/enrollments', allEnrollments, { keepOffline: true });
  return {
    data: data && latestByProgram(data).filter(({ status }) => status !== 'withdrawn'),
    error,
    refetch,
  };
}
