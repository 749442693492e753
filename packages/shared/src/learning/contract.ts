import type { Endpoints } from '../api/endpoint';

export const learningContract = {} as const satisfies Endpoints;
