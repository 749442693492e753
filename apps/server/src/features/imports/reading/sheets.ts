import { isUtf8 } from 'node:buffer';
import { limits } from '@finlit/shared/limits';
import { formatCount } from '@finlit/shared/text/counts';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import readWorkbook from 'read-excel-file/node';
import { Problem } from '../../../http/problem';
import { isWorkbook, saveAsTable, unreadable } from './file-kind';

/** A row that holds something, under the number that a spreadsheet gives it. */
export interface Line {
  row: number;
  /** Up to the last that holds something. */
  cells: string[];
  /** How many cells it has with the blank ones after that. */
  width: number;
}

interface Sheet {
  lines: Line[];
  note?: string;
}

/** How well some first lines would serve as the top of a table. */
type Judge = (lines: Line[]) => number;

/** How far down the header may be. */
export const headerDepth = 20;
const mostColumns = 500;
const mostUnpackedBytes = 500 * 1024 * 1024;

export function tooManyRows(): Problem {
  return new Problem(
    413,
    `A file can have at most ${formatCount(limits.importRows)} rows. Split it, and import each part.`,
  );
}

function tooLargeToOpen(): Problem {
  return new Problem(
    413,
    `This file unpacks to more than ${mostUnpackedBytes / 1024 / 1024} MB. Save only the list itself as CSV.`,
  );
}

function toText(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '?' : cell.toISOString().slice(0, 10);
  return String(cell ?? '')
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .trim();
}

function toLine(record: unknown[], row: number): Line | null {
  const cells = record.map(toText);
  const filled = cells.findLastIndex(Boolean) + 1;
  if (filled > mostColumns) throw unreadable(`Row ${row} has more than ${mostColumns} columns.`);
  return filled === 0 ? null : { row, cells: cells.slice(0, filled), width: cells.length };
}

function best<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

function decode(bytes: Buffer): string {
  if (isUtf8(bytes) && !bytes.includes(0)) return iconv.decode(bytes, 'utf8');
  // On a short file the top guess can be Central European, so only Unicode and Western ones count.
  const guess = chardet
    .analyse(bytes.subarray(0, 256 * 1024))
    .find(({ name }) => /^(UTF-|windows-1252|ISO-8859-1$)/.test(name));
  // Excel's "CSV (Macintosh)" is known by its line ends, and not to chardet.
  const western = bytes.includes('\n') ? 'windows-1252' : 'macintosh';
  return iconv.decode(bytes, guess?.name.startsWith('UTF-') ? guess.name : western);
}

function parseLines(text: string, delimiter: string, { onlyTop }: { onlyTop: boolean }): Line[] {
  const lines: Line[] = [];
  let row = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      on_record(record: string[]) {
        const line = toLine(record, ++row);
        if (line) lines.push(line);
        // A spreadsheet has about a million rows, and saves the blank ones too if they were ever formatted.
        if (lines.length > limits.importRows + headerDepth || row > 2 ** 20) throw tooManyRows();
        return null;
      },
    });
  } catch (error) {
    if (onlyTop) return lines;
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${row + 1} has a quotation mark (") that is out of place or never closed.`);
  }
  return lines;
}

function readText(bytes: Buffer, judge: Judge): Sheet {
  const text = decode(bytes);
  if (text.includes('\0')) throw unreadable(`This file is not a table. ${saveAsTable}`);
  const top = text.slice(0, 32 * 1024);
  const delimiter = best([',', ';', '\t', '|'], (each) => judge(parseLines(top, each, { onlyTop: true })));
  return { lines: parseLines(text, delimiter ?? ',', { onlyTop: false }) };
}

/** A small archive can unpack to any size, and the library sets no limit of its own. */
async function unpack(bytes: Buffer): ReturnType<typeof readWorkbook<number>> {
  const ceiling = process.memoryUsage().arrayBuffers + mostUnpackedBytes;
  let watch: NodeJS.Timeout | undefined;
  return new Promise<Awaited<ReturnType<typeof unpack>>>((resolve, reject) => {
    watch = setInterval(() => process.memoryUsage().arrayBuffers > ceiling && reject(tooLargeToOpen()), 50);
    readWorkbook(bytes).then(resolve, () =>
      reject(unreadable(`This file is not an Excel workbook, or it is damaged. ${saveAsTable}`)),
    );
  }).finally(() => clearInterval(watch));
}

async function readBestSheet(bytes: Buffer, judge: Judge): Promise<Sheet> {
  const sheets = (await unpack(bytes))
    .map(({ sheet, data }) => ({
      name: sheet,
      lines: data.flatMap((record, index) => toLine(record, index + 1) ?? []),
    }))
    .filter(({ lines }) => lines.length > 0);
  const chosen = best(sheets, ({ lines }) => judge(lines));
  return {
    lines: chosen?.lines ?? [],
    note:
      sheets.length > 1
        ? `The workbook has ${sheets.length} sheets. Only “${chosen?.name}” is read.`
        : undefined,
  };
}

/** `judge` chooses among a workbook's sheets, and among the separators that a text file might use. */
export async function readSheet(bytes: Buffer, judge: Judge): Promise<Sheet> {
  return isWorkbook(bytes) ? readBestSheet(bytes, judge) : readText(bytes, judge);
}
