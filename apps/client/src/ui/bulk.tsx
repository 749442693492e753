import type { BulkResult } from '@finlit/shared/api/endpoint';
import { formatCount } from '@finlit/shared/text/counts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Dialog } from './dialog';
import { Row } from './layout';
import { ListRow } from './list';
import { Badge } from './status';
import { Text } from './text';
import { radius, space, useColors } from './theme';

/** The actions for a table's selected rows. */
export function BulkBar({ count, children }: { count: number; children: ReactNode }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <Row
      wrap
      style={{
        padding: space.sm,
        paddingLeft: space.lg,
        borderRadius: radius.control,
        backgroundColor: colors.infoWash,
      }}
    >
      <Text variant="label" color="info" style={{ flexGrow: 1 }}>
        {formatCount(count)} selected
      </Text>
      {children}
    </Row>
  );
}

/** What a bulk action did to each row, with the problems first. */
export function BulkResultDialog({ result, onClose }: { result: BulkResult; onClose(): void }): ReactNode {
  const failed = result.results.filter(({ problem }) => problem);
  const done = result.results.filter(({ problem }) => !problem);
  return (
    <Dialog
      title={`${formatCount(done.length)} of ${formatCount(result.results.length)} done`}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      <View>
        {[...failed, ...done].map(({ id, name, problem }) => (
          <ListRow
            key={id}
            title={name}
            detail={problem}
            trailing={
              <Badge label={problem ? 'Not changed' : 'Done'} status={problem ? 'warning' : 'success'} />
            }
          />
        ))}
      </View>
    </Dialog>
  );
}
