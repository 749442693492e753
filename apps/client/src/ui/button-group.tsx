import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { useWide } from './theme';

/** Buttons too long to share a phone's line: each takes the full width there, so their edges are even. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  return useWide() ? <Row wrap>{children}</Row> : <Stack gap="sm">{children}</Stack>;
}
