import { day } from '@finlit/shared/time/units';
import { Problem } from '../../../../http/problem';
import { saveAsTable, unreadable } from '../file-kind';
import {
  best,
  headerDepth,
  type Judge,
  type Line,
  mostColumns,
  type Sheet,
  toLine,
  tooManyColumns,
  type Visit,
} from '../lines';
import { Archive } from './archive';
import { type Book, readBook } from './book';
import { CellText } from './cell-text';

/** The day that a workbook calls 0. */
const dayZero = { usual: Date.UTC(1899, 11, 30), from1904: Date.UTC(1904, 0, 1) };

function toDay(instant: number | string): string {
  const date = new Date(instant);
  return Number.isNaN(date.getTime()) ? '?' : date.toISOString().slice(0, 10);
}

/** "AB12" is in column 28. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) column = 26 * column + (address.charCodeAt(at) & 31);
  return column;
}

function toCell(book: Book, text: string, type = 'n', style = '0'): string {
  if (text === '' || type === 'e') return '';
  if (type === 'b') return String(text === '1');
  if (type === 'd') return toDay(text);
  if (type === 's') {
    const shared = book.texts[Number(text)];
    if (shared === undefined) throw new Error('A cell refers to no text');
    return shared;
  }
  if (type !== 'n' || Number.isNaN(Number(text))) return text;
  if (!book.dateStyles[Number(style)]) return String(Number(text));
  return toDay((book.countsFrom1904 ? dayZero.from1904 : dayZero.usual) + Number(text) * day);
}

function readLines(
  archive: Archive,
  book: Book,
  path: string,
  visit: Visit,
  hasEnough?: () => boolean,
): Promise<void> {
  const text = new CellText();
  let cells: string[] = [];
  let cell: Record<string, string> = {};
  let [row, column] = [0, 0];
  return archive.read(path, {
    hasEnough,
    open(name, attributes) {
      text.open(name);
      // A row or a cell may leave out its address, and then follows the one before.
      if (name === 'c') {
        cell = attributes();
        column = (cell.r && columnOf(cell.r)) || column + 1;
      } else if (name === 'row') {
        row = Math.max(Number.parseInt(attributes().r ?? '', 10) || 0, row + 1);
        [cells, column] = [[], 0];
      }
    },
    text: (more) => text.add(more),
    close(name) {
      text.close(name);
      if (name === 'c') {
        const value = toCell(book, text.take(row), cell.t, cell.s);
        if (value === '') return;
        if (column > mostColumns) throw tooManyColumns(row);
        while (cells.length < column) cells.push('');
        cells[column - 1] = value;
      } else if (name === 'row') {
        const line = toLine(cells, row, 0);
        if (line) visit(line);
      }
    },
  });
}

function refuseDamaged(error: unknown): never {
  if (error instanceof Problem) throw error;
  throw unreadable(`This file is not an Excel workbook, or it is damaged. ${saveAsTable}`);
}

async function chooseSheet(bytes: Buffer, judge: Judge): Promise<Sheet> {
  const archive = await Archive.open(bytes);
  const book = await readBook(archive);
  const filled = [];
  for (const sheet of book.sheets) {
    const top: Line[] = [];
    await readLines(
      archive,
      book,
      sheet.path,
      (line) => top.push(line),
      () => top.length >= headerDepth,
    );
    if (top.length > 0) filled.push({ ...sheet, score: judge(top) });
  }
  const chosen = best(filled);
  return {
    read: async (visit) => chosen && readLines(archive, book, chosen.path, visit).catch(refuseDamaged),
    note:
      filled.length > 1
        ? `The workbook has ${filled.length} sheets. Only “${chosen?.name}” is read.`
        : undefined,
  };
}

/** `judge` chooses among its sheets. */
export function openWorkbook(bytes: Buffer, judge: Judge): Promise<Sheet> {
  return chooseSheet(bytes, judge).catch(refuseDamaged);
}
