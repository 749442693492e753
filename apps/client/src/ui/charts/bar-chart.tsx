import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme';

export interface Bar {
  label: string;
  /** Null draws no bar, as for a figure that is withheld. */
  value: number | null;
  /** The value in words or figures. */
  text: string;
  /** Drawn in grey, as context for the others. */
  muted?: boolean;
}

export interface BarChartData {
  title: string;
  bars: Bar[];
  /** The value of a full-width bar. The default is the largest. */
  max?: number;
}

const thickness = 10;

/** Each bar's label and value are real text, so the chart is its own text alternative. */
export function BarChart({ title, bars, max }: BarChartData): ReactNode {
  const colors = useColors();
  const full = Math.max(max ?? 0, ...bars.map(({ value }) => value ?? 0)) || 1;
  return (
    <Stack role="list" aria-label={title} gap="sm">
      {bars.map(({ label, value, text, muted }) => (
        <Stack key={label} role="listitem" accessible gap="xs">
          <Row justify="space-between" align="flex-end">
            <Text variant="small">{label}</Text>
            <Text variant="label" tabular>
              {text}
            </Text>
          </Row>
          <View aria-hidden>
            <Svg width="100%" height={thickness}>
              <Rect width="100%" height={thickness} fill={colors.wash} />
              <Rect
                width={`${(Math.max(0, value ?? 0) / full) * 100}%`}
                height={thickness}
                fill={muted ? colors.border : colors.primary}
              />
            </Svg>
          </View>
        </Stack>
      ))}
    </Stack>
  );
}
