import type { CheckStanding, ConcernStatus } from '@finlit/shared/safeguarding/rules';
import type { ReactNode } from 'react';
import { Badge } from '#/ui/status';
import type { Status } from '#/ui/theme';

const checkLooks: Record<CheckStanding, { label: string; status: Status }> = {
  cleared: { label: 'Cleared', status: 'success' },
  expiring: { label: 'Expires soon', status: 'warning' },
  expired: { label: 'Expired', status: 'danger' },
  missing: { label: 'No check', status: 'neutral' },
};

export function CheckBadge({ standing }: { standing: CheckStanding }): ReactNode {
  return <Badge {...checkLooks[standing]} />;
}

export const concernStatusNames: Record<ConcernStatus, string> = {
  open: 'New',
  reviewing: 'In review',
  closed: 'Closed',
};
const concernColors: Record<ConcernStatus, Status> = {
  open: 'danger',
  reviewing: 'warning',
  closed: 'neutral',
};

export function ConcernBadge({ status }: { status: ConcernStatus }): ReactNode {
  return <Badge label={concernStatusNames[status]} status={concernColors[status]} />;
}
