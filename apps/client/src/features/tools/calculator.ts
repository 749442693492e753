import type { BarChartData } from '#/ui/charts/bar-chart';
import type { LineChartData } from '#/ui/charts/line-chart';

export interface Dial {
  label: string;
  /** Dollars and percentages can be typed to two places. A count is whole. */
  unit: 'dollars' | 'percent' | 'count';
  min: number;
  max: number;
  step: number;
  initial: number;
}

export interface Outcome {
  figure: string;
  /** What the figure is. */
  caption: string;
  /** The lesson in these numbers, or why they cannot work. */
  takeaway: string;
  isImpossible?: boolean;
  chart: LineChartData | BarChartData;
  facts: [label: string, value: string][];
}

/** One question that a tool answers: what she can change, and what follows from it. */
export interface Calculator<Name extends string = string> {
  name: string;
  dials: Record<Name, Dial>;
  assumptions: string[];
  work(values: Record<Name, number>): Outcome;
}

/** Ties the names of the values to the dials. */
export function calculator<Name extends string>(definition: Calculator<Name>): Calculator {
  return definition;
}

type Range = [min: number, max: number, step: number];
const dial =
  (unit: Dial['unit']) =>
  (label: string, initial: number, [min, max, step]: Range): Dial => ({
    label,
    unit,
    min,
    max,
    step,
    initial,
  });

export const dollars = dial('dollars');
export const percent = dial('percent');
export const count = dial('count');
