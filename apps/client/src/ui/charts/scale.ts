/** Round, evenly spaced values that cover a range, about `count` steps in all. */
export function niceTicks(min: number, max: number, count = 4, smallestStep = 0): number[] {
  const rough = (max - min || Math.abs(max) || 1) / count;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = Math.max(
    smallestStep,
    power * ([1, 2, 5].find((multiple) => multiple * power >= rough) ?? 10),
  );
  const first = Math.floor(min / step);
  const last = Math.max(first + 1, Math.ceil(max / step));
  return Array.from({ length: last - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}

/** Where a value falls between the first and last ticks, from 0 to 1. */
export function placeAmong(ticks: readonly number[], value: number): number {
  const [min = 0] = ticks;
  return (value - min) / ((ticks[ticks.length - 1] ?? min) - min || 1);
}
