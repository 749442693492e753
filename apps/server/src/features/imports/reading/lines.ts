import { limits } from '@finlit/shared/limits';
import { formatCount } from '@finlit/shared/text/counts';
import { Problem } from '../../../http/problem';
import { unreadable } from './file-kind';

/** A row that holds something, under the number that a spreadsheet gives it. */
export interface Line {
  row: number;
  /** Up to the last that holds something. */
  cells: string[];
  /** How many cells it has with the blank ones after that. Rows of a workbook all give 0. */
  width: number;
}

export type Visit = (line: Line) => void;

/** Its lines are handed over one by one and not kept, since most of a wide file is never used. */
export interface Sheet {
  read(visit: Visit): Promise<void>;
  note?: string;
}

/** How well some first lines would serve as the top of a table. */
export type Judge = (lines: Line[]) => number;

/** How far down the header may be. */
export const headerDepth = 20;
export const mostColumns = 500;
/** Excel's own size. It saves blank rows and columns too, if they were ever formatted. */
export const grid = { rows: 2 ** 20, columns: 2 ** 14 };
/** What Google Sheets allows, which is more than Excel does. */
export const longestCell = 50_000;
/** As much as the largest CSV file holds. A workbook can repeat one text at no cost in size. */
const mostCharacters = limits.uploadBytes;

export const tooLarge = (detail: string): Problem => new Problem(413, detail);
export const saveOnlyTheList = 'Save only the list itself as CSV.';

export function tooManyRows(): Problem {
  return tooLarge(
    `A file can have at most ${formatCount(limits.importRows)} rows. Split it, and import each part.`,
  );
}

export function tooManyColumns(row: number): Problem {
  return unreadable(`Row ${row} has more than ${mostColumns} columns.`);
}

export function cellTooLong(row?: number): Problem {
  return unreadable(
    `${row ? `Row ${row}` : 'This file'} has a cell of more than ${formatCount(longestCell)} characters.`,
  );
}

export function refuseBeyondGrid(row: number): void {
  if (row > grid.rows)
    throw tooLarge(
      `This file has more than ${formatCount(grid.rows)} rows, counting blank ones. Delete the blank rows.`,
    );
}

/** Gives a function that adds up the text that is being kept, and refuses too much. */
export function countText(): (characters: number) => void {
  let total = 0;
  return (characters) => {
    total += characters;
    if (total > mostCharacters)
      throw tooLarge(
        `This file holds more than ${mostCharacters / 1024 / 1024} MB of text. ${saveOnlyTheList}`,
      );
  };
}

export function toText(cell: string, row?: number): string {
  if (cell.length > longestCell) throw cellTooLong(row);
  return /[^ -~]/.test(cell)
    ? cell
        .normalize()
        .replace(/[\u200b\ufeff]/g, '')
        .trim()
    : cell.trim();
}

/** A piece that was cut from a long text keeps all of that text in memory, and a copy does not. */
export function detach(text: string): string {
  return Buffer.from(text).toString();
}

export function toLine(cells: string[], row: number, width: number): Line | null {
  refuseBeyondGrid(row);
  const filled = cells.findLastIndex(Boolean) + 1;
  if (filled > mostColumns) throw tooManyColumns(row);
  return filled === 0 ? null : { row, cells: cells.slice(0, filled), width };
}

/** The first of those that score highest. */
export function best<Item extends { score: number }>(items: Item[]): Item | undefined {
  return items.toSorted((one, other) => other.score - one.score)[0];
}
