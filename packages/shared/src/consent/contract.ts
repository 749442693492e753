import type { Endpoints } from '../api/endpoint';

export const consentContract = {} as const satisfies Endpoints;
