import type { ReactNode } from 'react';
import { Row } from './layout';
import { space, useColors } from './theme';

/** A row of a table that is only for reading. */
export function RuledRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="row"
      gap="md"
      align={isHeader ? 'flex-end' : 'flex-start'}
      style={{
        paddingVertical: space.sm,
        borderBottomWidth: isHeader ? 2 : 1,
        borderColor: isHeader ? colors.ink : colors.rule,
      }}
    >
      {children}
    </Row>
  );
}
