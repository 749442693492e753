import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { limits } from '@finlit/shared/limits';
import { ZipFile } from 'yazl';

type Bytes = Buffer<ArrayBuffer>;

export function* repeat(count: number, make: (index: number) => string): Generator<string> {
  for (let index = 0; index < count; index++) yield make(index);
}

export function* within(tag: string, ...contents: Iterable<string>[]): Generator<string> {
  yield `<${tag}>`;
  for (const content of contents) yield* content;
  yield `</${tag}>`;
}

/** A workbook of one sheet, from XML that is never held whole. `others` adds or replaces parts. */
export function workbookOf(
  rows: Iterable<string>,
  others: Record<string, Iterable<string>> = {},
): Promise<Bytes> {
  const link = (kind: string): string => `<Relationship Id="${kind}" Type="x/${kind}" Target="${kind}.xml"/>`;
  const parts = {
    'xl/workbook.xml': ['<workbook><sheets><sheet name="List" r:id="worksheet"/></sheets></workbook>'],
    'xl/_rels/workbook.xml.rels': within('Relationships', ['worksheet', 'sharedStrings', 'styles'].map(link)),
    'xl/worksheet.xml': within('worksheet', within('sheetData', rows)),
    ...others,
  };
  const zip = new ZipFile();
  for (const [path, xml] of Object.entries(parts))
    zip.addReadStream(Readable.from(xml), path, { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream) as Promise<Bytes>;
}

export const textCells = (...texts: string[]): string =>
  texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('');

const person = (index: number): string[] => [`Ana Ruiz ${index}`, `ana.ruiz.${index}@example.org`];
const otherColumns = 498;
const widestHeader = ['Name', 'Email', ...repeat(otherColumns, (index) => `Mark ${index}`)];

/** The most rows and the most columns. */
export function widestWorkbook(): Promise<Bytes> {
  const marks = '<c><v>7</v></c>'.repeat(otherColumns);
  return workbookOf(
    repeat(limits.importRows + 1, (row) =>
      row === 0
        ? `<row>${textCells(...widestHeader)}</row>`
        : `<row>${textCells(...person(row))}${marks}</row>`,
    ),
  );
}

export function widestCsv(): Bytes {
  const marks = ',ab'.repeat(otherColumns);
  const rows = repeat(limits.importRows, (index) => person(index).join() + marks);
  return Buffer.from([widestHeader.join(), ...rows].join('\n'));
}

export const rowOfCommas = (): Bytes => Buffer.from(`Name,Email\n${','.repeat(49_000_000)}`);

export function largestPdf(): Bytes {
  const pdf = Buffer.alloc(limits.uploadBytes, 'Lesson ');
  pdf.write('%PDF-1.4\n');
  pdf.write('%%EOF', pdf.length - 5);
  return pdf;
}

/** A JSON object of tiny fields. */
export function manyKeys(count: number): string {
  return `{${[...repeat(count, (index) => `"${index.toString(36)}":1`)].join()}}`;
}
