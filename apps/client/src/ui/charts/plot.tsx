import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { space, useColors } from '../theme';
import { placeAmong } from './scale';

interface Props {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  height: number;
  yTicks: number[];
  formatY(value: number): string;
  /** `at` runs from 0 to 1. */
  xTicks: { at: number; label: string }[];
  /** Draws inside the axes, once their width is known. */
  children(width: number): ReactNode;
}

const axisWidth = 52;
const labelWidth = 56;
const labelHeight = 16;
const tickLabel = {
  variant: 'caption',
  color: 'muted',
  tabular: true,
  maxFontSizeMultiplier: 1.2,
  selectable: false,
} as const;

/** The ruled paper and the axes that a line chart is drawn on. */
export function Plot({ summary, height, yTicks, formatY, xTicks, children }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{
        paddingLeft: axisWidth,
        paddingRight: space.md,
        paddingTop: space.sm,
        paddingBottom: space.xl,
      }}
    >
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {yTicks.map((tick) => (
          <View
            key={tick}
            style={{
              position: 'absolute',
              left: 0,
              right: 0,
              top: height * (1 - placeAmong(yTicks, tick)),
              height: 1,
              backgroundColor: tick === 0 ? colors.border : colors.rule,
            }}
          >
            <Text
              {...tickLabel}
              style={{
                position: 'absolute',
                left: -axisWidth,
                top: -labelHeight / 2,
                width: axisWidth - 6,
                textAlign: 'right',
              }}
            >
              {formatY(tick)}
            </Text>
          </View>
        ))}
        {xTicks.map(({ at, label }) => (
          <Text
            key={at}
            {...tickLabel}
            style={{
              position: 'absolute',
              top: height + 6,
              left: at * width - labelWidth / 2,
              width: labelWidth,
              textAlign: 'center',
            }}
          >
            {label}
          </Text>
        ))}
        {width > 0 && children(width)}
      </View>
    </View>
  );
}
