import { limits } from '@finlit/shared/limits';
import { countText, detach, type Line, tooManyRows } from './lines';
import { toValue } from './values';

/** A value is cut here. It is then still too long for any field, whose own check names the limit. */
const longestValue = 2 * limits.longText;

interface KeptRow {
  row: number;
  values: Record<string, string>;
  filled: number;
  width: number;
}

interface Sorted {
  rows: Pick<KeptRow, 'row' | 'values'>[];
  problems: { row: number; reason: string }[];
}

/** What is kept of the lines under a header: the matched columns, and an example of every column. */
export class Rows {
  private readonly kept: KeptRow[] = [];
  private readonly count = countText();
  readonly examples: string[];

  constructor(
    private readonly header: Line,
    private readonly matched: [name: string, column: number][],
  ) {
    this.examples = header.cells.map(() => '');
  }

  add({ row, cells, width }: Line): void {
    const titles = this.header.cells;
    // Reports that are made for printing repeat the header on each page.
    if (cells.length === titles.length && cells.every((cell, at) => cell === titles[at])) return;
    if (this.kept.length === limits.importRows) throw tooManyRows();

    for (let at = 0; at < titles.length; at++) this.examples[at] ||= cells[at]?.slice(0, 80) ?? '';
    const values: KeptRow['values'] = {};
    for (const [name, column] of this.matched) {
      const cell = cells[column - 1] ?? '';
      this.count(cell.length);
      const value = toValue(cell, name === 'description');
      if (value) values[name] = detach(value.slice(0, longestValue));
    }
    this.kept.push({ row, values, filled: cells.length, width });
  }

  get isEmpty(): boolean {
    return this.kept.length === 0;
  }

  sortOut(): Sorted {
    const { rows, problems }: Sorted = { rows: [], problems: [] };
    // A stray separator shifts the cells after it, which shows only in the row's width if its last cell is blank.
    const usualWidth = Math.max(
      this.header.width,
      this.kept.reduce((least, { width }) => Math.min(least, width), Number.POSITIVE_INFINITY),
    );
    for (const { row, values, filled, width } of this.kept) {
      if (filled > this.header.cells.length || width > usualWidth)
        problems.push({
          row,
          reason:
            'This row has more cells than the header. Look for a stray comma, or a column with no name.',
        });
      else if (Object.values(values).some((value) => value.includes('\ufffd')))
        problems.push({
          row,
          reason: 'A letter in this row was damaged (\ufffd). Retype it, and save the file as CSV UTF-8.',
        });
      else rows.push({ row, values });
    }
    return { rows, problems };
  }
}
