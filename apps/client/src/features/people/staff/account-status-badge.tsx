import { accountStatusNames, accountStatusOf } from '@finlit/shared/people/account-status';
import type { User } from '@finlit/shared/profile/contract';
import type { ReactNode } from 'react';
import { Badge } from '#/ui/status';

const tones = { verified: 'success', unverified: 'warning', suspended: 'danger' } as const;

export function AccountStatusBadge({ person }: { person: User }): ReactNode {
  const status = accountStatusOf(person);
  return <Badge label={accountStatusNames[status]} status={tones[status]} />;
}
