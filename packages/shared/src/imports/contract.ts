import type { Endpoints } from '../api/endpoint';

export const importsContract = {} as const satisfies Endpoints;
