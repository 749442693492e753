import type { Reading } from '@finlit/shared/markets/readings';
import { type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-wagmi-charts';
import { usePens } from '#/ui/charts/legend';
import { useColors } from '#/ui/theme';

export interface MarketLineProps {
  readings: Reading[];
  lineNames: string[];
  width: number;
  height: number;
  yRange: { min: number; max: number };
  /** The reading under her finger or pointer, or -1 when she lets go. */
  onScrub(index: number): void;
}

/** The library keeps this much of its height for labels, which the card draws itself. */
const reservedHeight = 40;

/** The library's own curve flattens at every point, which makes a monthly series look like stairs. */
function straightLines(path: Record<'moveTo' | 'lineTo', (x: number, y: number) => void>): object {
  let hasBegun = false;
  const nothing = (): void => {};
  return {
    areaStart: nothing,
    areaEnd: nothing,
    lineStart: nothing,
    lineEnd: nothing,
    point(x: number, y: number): void {
      if (hasBegun) path.lineTo(x, y);
      else path.moveTo(x, y);
      hasBegun = true;
    },
  };
}

export function MarketLine({
  readings,
  lineNames,
  width,
  height,
  yRange,
  onScrub,
}: MarketLineProps): ReactNode {
  const pen = usePens();
  const colors = useColors();
  const data = useMemo(
    () =>
      Object.fromEntries(
        lineNames.map((name, line) => [
          name,
          readings.map(({ date, values }) => ({ timestamp: Date.parse(date), value: values[line] ?? 0 })),
        ]),
      ),
    [readings, lineNames],
  );
  const charts = lineNames.map((name, line) => (
    <LineChart
      key={name}
      id={name}
      absolute
      width={width}
      height={height + reservedHeight}
      yGutter={0}
      shape={straightLines}
      style={{ width, height }}
    >
      <LineChart.Path
        color={pen(line).stroke}
        width={2.5}
        showInactivePath={false}
        pathProps={{ ...pen(line), strokeLinejoin: 'round', isTransitionEnabled: false }}
      />
      {line === 0 && (
        <LineChart.CursorCrosshair
          color={colors.primary}
          size={12}
          minDurationMs={process.env.EXPO_OS === 'web' ? 0 : 150}
        >
          <LineChart.HoverTrap />
        </LineChart.CursorCrosshair>
      )}
    </LineChart>
  ));
  return (
    <GestureHandlerRootView style={{ width, height, overflow: 'hidden' }}>
      <LineChart.Provider data={data} yRange={yRange} onCurrentIndexChange={onScrub}>
        {/* The first line goes on top, as it holds the cursor. */}
        {charts.reverse()}
      </LineChart.Provider>
    </GestureHandlerRootView>
  );
}
