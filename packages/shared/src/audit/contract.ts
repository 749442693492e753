import type { Endpoints } from '../api/endpoint';

export const auditContract = {} as const satisfies Endpoints;
