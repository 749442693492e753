export type Cell = string | number | null;

/** Excel reads a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** How a formula can start, in full-width characters too. */
const FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function toField(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = FORMULA.test(cell) ? `'${cell}` : cell;
  // A semicolon or a tab separates cells in some regions, so those are quoted as well.
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** A table as a file that Excel opens with its accents intact, and in which no text can run as a formula. */
export function toCsv(head: string[], rows: Cell[][]): string {
  return BYTE_ORDER_MARK + [head, ...rows].map((row) => `${row.map(toField).join(',')}\r\n`).join('');
}
