import type { Endpoints } from '../api/endpoint';

export const surveysContract = {} as const satisfies Endpoints;
