import type { Database } from '../../db/tables';

export interface Organization {
  name: string;
  timeZone: string;
  version: number;
}

const untilNamed: Organization = {
  name: 'Financial Literacy Program',
  timeZone: 'America/New_York',
  version: 0,
};

export async function readOrganization(db: Database): Promise<Organization> {
  return (
    (await db.selectFrom('organization').select(['name', 'timeZone', 'version']).executeTakeFirst()) ??
    untilNamed
  );
}
