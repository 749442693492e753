import type { Direction } from '@finlit/shared/learning/inputs';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { Row } from '#/ui/layout';

interface Props {
  name: string;
  index: number;
  count: number;
  onMove(direction: Direction): unknown;
}

export function MoveButtons({ name, index, count, onMove }: Props): ReactNode {
  return (
    <Row gap="none">
      <Button
        kind="quiet"
        iconOnly
        icon={ArrowUp}
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove('up')}
        needsNetwork
      />
      <Button
        kind="quiet"
        iconOnly
        icon={ArrowDown}
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove('down')}
        needsNetwork
      />
    </Row>
  );
}
