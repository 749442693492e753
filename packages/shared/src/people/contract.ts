import type { Endpoints } from '../api/endpoint';

export const peopleContract = {} as const satisfies Endpoints;
