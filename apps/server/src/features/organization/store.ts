import type { Organization } from '@finlit/shared/organization/contract';
import type { OrganizationInput } from '@finlit/shared/organization/inputs';
import { insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { updateVersioned } from '../../http/versions';

const id = 'organization';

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

export async function saveOrganization(
  work: Work,
  { version, ...changes }: OrganizationInput,
): Promise<Organization> {
  await insertUnlessPresent(work.tx, work.tx.insertInto('organization').values({ ...untilNamed, id }));
  await updateVersioned(work, 'organization', { id, version, thing: 'organization' }, changes);
  return readOrganization(work.tx);
}
