import type { Endpoints } from '../api/endpoint';

export const notificationsContract = {} as const satisfies Endpoints;
