import type { EmailState } from '@finlit/shared/mail/states';
import type { ReactNode } from 'react';
import { Badge } from '#/ui/status';
import type { Status } from '#/ui/theme';

// Each says "email", since a consent form can be refused or expire too.
const looks: Record<EmailState, { label: string; status: Status }> = {
  waiting: { label: 'Email waiting', status: 'info' },
  sent: { label: 'Email sent', status: 'success' },
  refused: { label: 'Email refused', status: 'danger' },
  expired: { label: 'Email expired', status: 'danger' },
  printed: { label: 'No email set up', status: 'warning' },
  skipped: { label: 'Email not needed', status: 'neutral' },
};

export function EmailBadge({ state }: { state: EmailState }): ReactNode {
  return <Badge {...looks[state]} />;
}
