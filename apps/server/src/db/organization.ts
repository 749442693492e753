import type { Organization } from '@finlit/shared/organization/contract';
import { dayAt } from '@finlit/shared/time/days';
import type { Database } from './tables';

export const unnamedOrganization: Organization = {
  name: 'Financial Literacy Program',
  timeZone: 'America/New_York',
  contactEmail: null,
  version: 0,
};

export async function readOrganization(db: Database): Promise<Organization> {
  const row = await db
    .selectFrom('organization')
    .select(['name', 'timeZone', 'contactEmail', 'version'])
    .executeTakeFirst();
  return row ?? unnamedOrganization;
}

/** The calendar day in the organization's zone, by which background checks lapse. */
export async function readToday(db: Database, now: number): Promise<string> {
  return dayAt(now, (await readOrganization(db)).timeZone);
}

/** Until staff give the organization an address, the one who has been here longest stands in. */
export async function readContactEmail(db: Database): Promise<string | null> {
  const { contactEmail } = await readOrganization(db);
  if (contactEmail) return contactEmail;
  const staff = db
    .selectFrom('users')
    .select('email')
    .where('role', '=', 'staff')
    .where('suspendedAt', 'is', null);
  return (await staff.orderBy('id').limit(1).executeTakeFirst())?.email ?? null;
}
