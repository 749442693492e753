import { Problem } from '../../../http/problem';

export function unreadable(detail: string): Problem {
  return new Problem(422, detail, { code: 'unreadable-file' });
}

export const saveAsTable = 'Save the list as CSV or XLSX and try again.';

const otherFiles: [start: RegExp, name: string][] = [
  [/^%PDF/, 'a PDF'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8)/, 'a picture'],
  [/^\xd0\xcf.\xe0/, 'an older Office file, or has a password'],
  [/^\s*<(!doctype|html|\?xml|table)/i, 'a web page or XML'],
  [/^\s*(\{\s*"|\[\s*\{)/, 'JSON'],
  [/^\{\\rtf/, 'a text document'],
];

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** Goes by the first bytes, so that the answer is quick however large the file. */
export function refuseOtherFiles(bytes: Buffer): void {
  if (bytes.length === 0) throw unreadable('This file is empty.');
  const start = bytes.toString('latin1');
  const other = otherFiles.find(([pattern]) => pattern.test(start));
  if (other) throw unreadable(`This file is ${other[1]}. ${saveAsTable}`);
}
