import { dayAt } from '@finlit/shared/time/days';
import type { Database } from '../../db/tables';
import { readOrganization } from '../organization/store';

/** The calendar day in the organization's zone, by which checks lapse and programs end. */
export async function readToday(db: Database, now: number): Promise<string> {
  return dayAt(now, (await readOrganization(db)).timeZone);
}
