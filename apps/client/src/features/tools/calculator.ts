import type { BarChartData } from '#/ui/charts/bar-chart';
import type { LineChartData } from '#/ui/charts/line-chart';

export interface Dial {
  label: string;
  /** A count is whole. The rest can be typed to two places. */
  unit: 'dollars' | 'percent' | 'hours' | 'count';
  /** The usual values, in steps that a thumb can find. */
  slider: { min: number; max: number; step: number };
  /** What can be typed, which takes in the unusual too. */
  min: number;
  max: number;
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

type Slide = [min: number, max: number, step: number];
const dial =
  (unit: Dial['unit']) =>
  (
    label: string,
    initial: number,
    [min, max, step]: Slide,
    typed: [min: number, max: number] = [min, max],
  ): Dial => ({
    label,
    unit,
    slider: { min, max, step },
    min: typed[0],
    max: typed[1],
    initial,
  });

export const dollars = dial('dollars');
export const percent = dial('percent');
export const hours = dial('hours');
export const count = dial('count');
