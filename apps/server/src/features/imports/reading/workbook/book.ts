import { posix } from 'node:path';
import { formatCount } from '@finlit/shared/text/counts';
import { decode } from 'saxen';
import { countText, detach, saveOnlyTheList, tooLarge } from '../lines';
import { type Archive, mostParts } from './archive';
import { CellText } from './cell-text';

/** What a workbook's sheets have in common. */
export interface Book {
  sheets: { name: string; path: string }[];
  /** Cells refer to these by number. */
  texts: string[];
  /** For each cell style, whether it shows a number as a date. */
  dateStyles: boolean[];
  /** Excel for Mac once counted days from 1904. */
  countsFrom1904: boolean;
}

/** Excel's own limit. */
const mostStyles = 65_490;
const longestElement = 4096;
/** What a text takes in memory beyond its characters. */
const textOverhead = 16;
/** The formats that have a number and no pattern, those of East Asia included (ECMA-376, 18.8.30). */
const builtInDateFormat = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8]|7[1-9]|8[01])$/;

/** Quoted text, escaped letters, and colours or locales in brackets are not part of a pattern. */
function isDatePattern(pattern: string): boolean {
  const bare = pattern.slice(0, 255).replace(/"[^"]*"|[\\_*].|\[[^\]]*\]/g, '');
  return /(?<![a-z])[dmyhs]+(?![a-z])/i.test(bare);
}

async function readTexts(archive: Archive, path: string): Promise<string[]> {
  const texts: string[] = [];
  const count = countText();
  const cell = new CellText();
  await archive.read(path, {
    open: (name) => cell.open(name),
    text: (text) => cell.add(text),
    close(name) {
      cell.close(name);
      if (name !== 'si') return;
      const text = cell.take();
      count(text.length + textOverhead);
      texts.push(detach(text));
    },
  });
  return texts;
}

async function readDateStyles(archive: Archive, path: string): Promise<boolean[]> {
  const isDateById = new Map<number, boolean>();
  const styles: boolean[] = [];
  let isInCellStyles = false;
  await archive.read(path, {
    open(name, attributes) {
      if (name === 'cellXfs') isInCellStyles = true;
      if (name !== 'numFmt' && !(name === 'xf' && isInCellStyles)) return;
      const { numFmtId = '0', formatCode = '' } = attributes();
      if (name === 'xf') styles.push(isDateById.get(Number(numFmtId)) ?? builtInDateFormat.test(numFmtId));
      else isDateById.set(Number(numFmtId), isDatePattern(decode(formatCode)));
      if (Math.max(styles.length, isDateById.size) > mostStyles)
        throw tooLarge(
          `This workbook has more than ${formatCount(mostStyles)} cell formats. ${saveOnlyTheList}`,
        );
    },
    close(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return styles;
}

/** The attributes of each element of these names. There is at most one for each part. */
async function readElements(
  archive: Archive,
  path: string,
  ...names: string[]
): Promise<Record<string, string>[]> {
  const elements: Record<string, string>[] = [];
  await archive.read(path, {
    open(name, attributes) {
      if (!names.includes(name)) return;
      const element = attributes();
      if (
        elements.push(structuredClone(element)) > mostParts ||
        JSON.stringify(element).length > longestElement
      )
        throw new Error('No workbook lists its parts so');
    },
  });
  return elements;
}

export async function readBook(archive: Archive): Promise<Book> {
  const links = await readElements(archive, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const partsOf = (kind: string): { id?: string; path: string }[] =>
    links
      .filter(({ Type }) => Type?.endsWith(`/${kind}`))
      .map(({ Id, Target = '' }) => ({ id: Id, path: posix.resolve('/xl', decode(Target)).slice(1) }))
      .filter(({ path }) => archive.has(path));
  const [[texts], [styles], worksheets] = [partsOf('sharedStrings'), partsOf('styles'), partsOf('worksheet')];

  const listed = await readElements(archive, 'xl/workbook.xml', 'sheet', 'workbookPr');
  // By path, so that a part that is listed many times is read once.
  const sheets = new Map<string, Book['sheets'][number]>();
  for (const { name, ...attributes } of listed) {
    const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
    const path = worksheets.find((part) => part.id === id)?.path;
    if (name && path) sheets.set(path.toLowerCase(), { name: decode(name).slice(0, 80), path });
  }
  return {
    sheets: [...sheets.values()],
    texts: texts ? await readTexts(archive, texts.path) : [],
    dateStyles: styles ? await readDateStyles(archive, styles.path) : [],
    countsFrom1904: listed.some(({ date1904 }) => date1904 === '1' || date1904 === 'true'),
  };
}
