import type { Endpoints } from '../api/endpoint';

export const programsContract = {} as const satisfies Endpoints;
