import { type Options, stringify } from 'csv-stringify/sync';

export type Cell = string | number | null;

const forExcel: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // A semicolon or a tab separates cells in some regions, where it could start a new one with a formula.
  quoted_match: /[;\t\r\n]/,
  cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
};

/** More rows for a file that `toCsv` began. */
export function toCsvRows(rows: Cell[][]): string {
  return stringify(rows, forExcel);
}

/** A table as a file that Excel opens with its accents intact, and in which no text can run as a formula. */
export function toCsv(head: string[], rows: Cell[][]): string {
  return stringify([head, ...rows], { ...forExcel, bom: true });
}
