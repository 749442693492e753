import type { DiskSpace } from '@finlit/shared/organization/contract';

/** The room that is left for the database and for uploads. */
export interface Disk {
  readSpace(): Promise<DiskSpace>;
  /** A write that was refused for lack of room is the only sign of a quota, or of MySQL's own disk. */
  noteFault(error: unknown): void;
}

export const diskAdvice: Record<Exclude<DiskSpace, 'enough'>, string> = {
  low: 'The disk is almost full. Free some space, or make it larger.',
  full: 'The disk is full, so nothing can be saved. Free some space, or make it larger. No restart is needed.',
};
