import { type SessionKind, sessionKindNames } from '@finlit/shared/schedule/kinds';
import type { ReactNode } from 'react';
import { Badge } from '#/ui/status';

export function KindBadge({ kind }: { kind: SessionKind }): ReactNode {
  return <Badge label={sessionKindNames[kind]} status={kind === 'session' ? 'neutral' : 'info'} />;
}
