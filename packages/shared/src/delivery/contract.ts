import type { Endpoints } from '../api/endpoint';

export const deliveryContract = {} as const satisfies Endpoints;
