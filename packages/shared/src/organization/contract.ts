import type { Endpoints } from '../api/endpoint';

export const organizationContract = {} as const satisfies Endpoints;
