import type { Endpoints } from '../api/endpoint';

export const announcementsContract = {} as const satisfies Endpoints;
