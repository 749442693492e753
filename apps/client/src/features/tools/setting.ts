import type { Dial } from './calculator';

/**
 * Where a dial stands. What she is typing is kept apart until she leaves the box, so that 1200, on the way to
 * a number that is too large, is never taken for what she meant.
 */
export interface Setting {
  settled: number;
  typed?: string;
}

export function formatValue({ unit }: Dial, value: number): string {
  if (unit === 'percent') return `${value}%`;
  if (unit !== 'dollars') return String(value);
  return `$${value.toLocaleString('en-US', { minimumFractionDigits: Number.isInteger(value) ? 0 : 2 })}`;
}

/** Null while the box holds anything but a number that the dial can take. */
export function numberIn({ unit, min, max }: Dial, { settled, typed }: Setting): number | null {
  if (typed === undefined) return settled;
  // Some keypads have a comma where the decimal point would be. "$1,50" is only "$1,500" half erased.
  const digits = typed.replace(/^(\d*),(\d{1,2}%?)$/, '$1.$2').replace(/[$%,\s]/g, '');
  const shape = unit === 'count' ? /^\d+$/ : /^(\d+\.?\d{0,2}|\.\d{1,2})$/;
  return shape.test(digits) && Number(digits) >= min && Number(digits) <= max ? Number(digits) : null;
}
