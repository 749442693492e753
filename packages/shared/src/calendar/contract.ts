import type { Endpoints } from '../api/endpoint';

export const calendarContract = {} as const satisfies Endpoints;
