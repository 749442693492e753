import type { Endpoints } from '../api/endpoint';

export const exportsContract = {} as const satisfies Endpoints;
