import { accountStatusNames, accountStatusOf } from '@finlit/shared/people/account-status';
import type { User } from '@finlit/shared/profile/contract';
import { cautionNames, looksTooOld } from '@finlit/shared/safeguarding/cautions';
import type { ReactNode } from 'react';
import { Row } from '#/ui/layout';
import { Badge } from '#/ui/status';

const tones = { verified: 'success', unverified: 'warning', suspended: 'danger' } as const;

export function AccountStatusBadge({ person }: { person: User }): ReactNode {
  const status = accountStatusOf(person);
  return (
    <Row wrap gap="xs">
      <Badge label={accountStatusNames[status]} status={tones[status]} />
      {looksTooOld(person, Date.now()) && <Badge label={cautionNames['too-old']} status="danger" />}
      {person.acceptedName && <Badge label="Name changed" status="info" />}
    </Row>
  );
}
