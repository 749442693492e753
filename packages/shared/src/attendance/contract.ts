import type { Endpoints } from '../api/endpoint';

export const attendanceContract = {} as const satisfies Endpoints;
