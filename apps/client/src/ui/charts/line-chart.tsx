import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Stack } from '../layout';
import { Text } from '../text';
import { ChartTable } from './chart-table';
import { Legend, usePens } from './legend';
import { Plot } from './plot';
import { niceTicks, placeAmong } from './scale';

export interface LineChartData {
  title: string;
  /** What runs along the bottom, such as "Age". */
  xTitle: string;
  /** Whole numbers, in order. */
  xs: number[];
  /** At most three, each with a value for every x. The first is the one to look at. */
  lines: { name: string; values: number[] }[];
  formatValue(value: number): string;
  /** A shorter form for the axis. */
  formatTick?(value: number): string;
  formatX?(x: number): string;
}

/** Room for the dots and the width of the lines at the edges. */
const bleed = 6;

function describe({ title, xTitle, xs, lines, formatValue, formatX = String }: LineChartData): string {
  const at = (values: number[], index: number): string =>
    `${formatValue(values[index] ?? 0)} at ${xTitle.toLowerCase()} ${formatX(xs[index] ?? 0)}`;
  return [
    title,
    ...lines.map(({ name, values }) => `${name}: from ${at(values, 0)} to ${at(values, xs.length - 1)}`),
  ].join('. ');
}

/** Its axis always includes zero. Put a LineChartTable near it, for people who want the numbers. */
export function LineChart({ height = 180, ...data }: LineChartData & { height?: number }): ReactNode {
  const { xTitle, xs, lines, formatValue, formatTick = formatValue, formatX = String } = data;
  const pen = usePens();
  const everyValue = lines.flatMap(({ values }) => values);
  const yTicks = niceTicks(Math.min(0, ...everyValue), Math.max(0, ...everyValue), 5, 1);
  const xTicks = niceTicks(xs[0] ?? 0, xs[xs.length - 1] ?? 0, 6, 1)
    .map((x) => ({ at: placeAmong(xs, x), label: formatX(x) }))
    .filter(({ at }) => at >= 0 && at <= 1);

  function draw(width: number): ReactNode {
    const x = (index: number): number => bleed + width * placeAmong(xs, xs[index] ?? 0);
    const y = (value: number): number => bleed + height * (1 - placeAmong(yTicks, value));
    const last = xs.length - 1;
    const drawn = lines.map(({ name, values }, index) => {
      const path = `M${values.map((value, at) => `${x(at).toFixed(1)},${y(value).toFixed(1)}`).join('L')}`;
      const { stroke } = pen(index);
      return (
        <G key={name}>
          {index === 0 && <Path d={`${path}V${y(0)}H${x(0)}Z`} fill={stroke} fillOpacity={0.08} />}
          <Path
            d={path}
            fill="none"
            strokeWidth={index === 0 ? 3 : 2.5}
            strokeLinejoin="round"
            {...pen(index)}
          />
          <Circle cx={x(last)} cy={y(values[last] ?? 0)} r={4.5} fill={stroke} />
        </G>
      );
    });
    return (
      <Svg
        width={width + 2 * bleed}
        height={height + 2 * bleed}
        style={{ position: 'absolute', top: -bleed, left: -bleed }}
      >
        {drawn.reverse()}
      </Svg>
    );
  }

  return (
    <Stack gap="xs">
      <Legend entries={lines} />
      <Plot summary={describe(data)} height={height} yTicks={yTicks} formatY={formatTick} xTicks={xTicks}>
        {draw}
      </Plot>
      <Text aria-hidden variant="caption" color="muted" style={{ textAlign: 'right', marginTop: -4 }}>
        {xTitle}
      </Text>
    </Stack>
  );
}

export function LineChartTable({
  title,
  xTitle,
  xs,
  lines,
  formatValue,
  formatX = String,
}: LineChartData): ReactNode {
  return (
    <ChartTable
      title={title}
      headings={[xTitle, ...lines.map(({ name }) => name)]}
      rows={() =>
        xs.map((x, index) => [formatX(x), ...lines.map(({ values }) => formatValue(values[index] ?? 0))])
      }
    />
  );
}
