import type { Organization } from '@finlit/shared/organization/contract';
import { dayAt } from '@finlit/shared/time/days';
import type { Database } from './tables';

export const unnamedOrganization: Organization = {
  name: 'Financial Literacy Program',
  timeZone: 'America/New_York',
  version: 0,
};

export async function readOrganization(db: Database): Promise<Organization> {
  const row = await db.selectFrom('organization').select(['name', 'timeZone', 'version']).executeTakeFirst();
  return row ?? unnamedOrganization;
}

/** The calendar day in the organization's zone, by which background checks lapse. */
export async function readToday(db: Database, now: number): Promise<string> {
  return dayAt(now, (await readOrganization(db)).timeZone);
}
