import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row } from '../layout';
import { Text } from '../text';
import { space, useColors } from '../theme';

interface Pen {
  stroke: string;
  strokeDasharray?: string;
}

/** Lines differ in their dashes as well as their colours, so that they can be told apart in print or without colour vision. */
export function usePens(): (index: number) => Pen {
  const colors = useColors();
  // In the dark, the primary colour is already blue.
  const second = useColorScheme() === 'dark' ? colors.warning : colors.info;
  const others = [
    { stroke: second, strokeDasharray: '7 5' },
    { stroke: colors.border, strokeDasharray: '2 4' },
  ];
  return (index) => others[index - 1] ?? { stroke: colors.primary };
}

export function Legend({ entries }: { entries: { name: string }[] }): ReactNode {
  const pen = usePens();
  return (
    <Row wrap gap="xs" style={{ columnGap: space.lg }}>
      {entries.map(({ name }, index) => (
        <Row key={name} style={{ maxWidth: '100%' }}>
          <View aria-hidden>
            <Svg width={20} height={4}>
              <Line x1={0} x2={20} y1={2} y2={2} strokeWidth={3} {...pen(index)} />
            </Svg>
          </View>
          <Text variant="small" color="muted">
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
