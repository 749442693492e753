import { formatCount } from '../text/counts';
import { formatDay } from '../time/format';
import { percentChange } from '../tools/money';
import type { Topic } from './topics';

export interface Observation {
  /** The first day of the period. */
  date: string;
  value: number;
}

/** A topic's value on one date, for each of its lines. */
export interface Reading {
  date: string;
  values: number[];
}

function yearsBefore(day: string, years: number): string {
  return `${Number(day.slice(0, 4)) - years}${day.slice(4)}`;
}

const byDate = (series: Observation[]): Map<string, number> =>
  new Map(series.map(({ date, value }) => [date, value]));

/** The earlier month is found by its date. Counting back twelve rows would go wrong for a year after any gap. */
export function yearOnYear(index: Observation[]): Observation[] {
  const levels = byDate(index);
  return index.flatMap(({ date, value }) => {
    const earlier = levels.get(yearsBefore(date, 1));
    return earlier ? [{ date, value: Math.round(percentChange(earlier, value) * 100) / 100 }] : [];
  });
}

/** Keeps the dates on which every line has a value, so that like is compared with like. */
export function toReadings(lines: Observation[][]): Reading[] {
  const lookups = lines.map(byDate);
  return (lines[0] ?? [])
    .map(({ date }) => ({ date, values: lookups.flatMap((line) => line.get(date) ?? []) }))
    .filter(({ values }) => values.length === lines.length);
}

export function lastYears(readings: Reading[], years: number): Reading[] {
  const latest = readings[readings.length - 1];
  return latest ? readings.filter(({ date }) => date >= yearsBefore(latest.date, years)) : [];
}

export function formatReading({ unit }: Topic, value: number): string {
  return unit === 'dollars' ? `$${formatCount(Math.round(value))}` : `${value}%`;
}

/** "October 2026", or "Jul–Sep 2026" for a quarter. */
export function formatPeriod({ period }: Topic, date: string): string {
  if (period === 'month') return formatDay(date, 'month');
  const quarter = ['Jan–Mar', 'Apr–Jun', 'Jul–Sep', 'Oct–Dec'][
    Math.floor((Number(date.slice(5, 7)) - 1) / 3)
  ];
  return `${quarter} ${date.slice(0, 4)}`;
}
