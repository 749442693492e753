import { standingNames, standingOf } from '@finlit/shared/people/standings';
import type { User } from '@finlit/shared/profile/contract';
import type { ReactNode } from 'react';
import { Badge } from '#/ui/status';

const statuses = { verified: 'success', unverified: 'warning', suspended: 'danger' } as const;

export function StandingBadge({ person }: { person: User }): ReactNode {
  const standing = standingOf(person);
  return <Badge label={standingNames[standing]} status={statuses[standing]} />;
}
