import type { Organization } from '@finlit/shared/organization/contract';
import type { OrganizationInput } from '@finlit/shared/organization/inputs';
import { insertUnlessPresent } from '../../db/dialect';
import { readOrganization, unnamedOrganization } from '../../db/organization';
import type { Work } from '../../db/transact';
import { updateVersioned } from '../../http/versions';

const id = 'organization';

export async function saveOrganization(
  work: Work,
  { version, ...changes }: OrganizationInput,
): Promise<Organization> {
  await insertUnlessPresent(
    work.tx,
    work.tx.insertInto('organization').values({ ...unnamedOrganization, id }),
  );
  await updateVersioned(work, 'organization', { id, version, thing: 'organization' }, changes);
  return readOrganization(work.tx);
}
