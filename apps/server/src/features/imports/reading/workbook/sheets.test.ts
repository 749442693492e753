import { expect, test } from 'vitest';
import { workbookOf } from '../../../../testing/large-files';
import type { Line } from '../lines';
import { openWorkbook } from './sheets';

const styles = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="[$-409]d\\-mmm\\-yy;@"/>
    <numFmt numFmtId="165" formatCode="[Red]0.0 &quot;days&quot;"/>
    <numFmt numFmtId="166" formatCode="General"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/><xf numFmtId="166"/></cellXfs>
</styleSheet>`;
const texts = `<sst><si/>
  <si><r><t xml:space="preserve">Zoë </t></r><r><rPr><b/></rPr><t>&amp; Ana</t></r><rPh><t>ゾエ</t></rPh></si>
</sst>`;

async function linesOf(rows: string, others = {}): Promise<Line[]> {
  const lines: Line[] = [];
  const bytes = await workbookOf([rows], {
    'xl/styles.xml': [styles],
    'xl/sharedStrings.xml': [texts],
    ...others,
  });
  await (await openWorkbook(bytes, () => 1)).read((line) => lines.push(line));
  return lines;
}

test.each([
  ['<c t="s"><v>1</v></c>', 'Zoë & Ana'],
  ['<c t="inlineStr"><is><t>One_x000A_two</t></is></c>', 'One\ntwo'],
  ['<c t="str"><f>A1&amp;B1</f><v>Joined</v></c>', 'Joined'],
  ['<x:c t="b"><x:v>0</x:v></x:c>', 'false'],
  ['<c><v>5.3000100123E11</v></c>', '530001001230'],
  ['<c s="1"><v>46471</v></c>', '2027-03-25'],
  ['<c s="2"><v>46471.99</v></c>', '2027-03-25'],
  ['<c t="d"><v>2027-03-25</v></c>', '2027-03-25'],
  ['<c s="3"><v>16</v></c>', '16'],
  ['<c s="4"><v>2028</v></c>', '2028'],
])('%s reads as %j', async (cell, text) => {
  expect(await linesOf(`<row>${cell}</row>`)).toMatchObject([{ row: 1, cells: [text] }]);
});

test('skipped rows and cells keep their places, and errors and formatted blanks are blank', async () => {
  const row = '<row r="7"><c r="A7" t="e"><v>#REF!</v></c><c r="C7"><v>1</v></c><c r="XFD7" s="1"/></row>';
  expect(await linesOf(row)).toMatchObject([{ row: 7, cells: ['', '', '1'] }]);
});

test('a workbook that counts from 1904 gives the same day', async () => {
  const book = '<workbook><workbookPr date1904="1"/><sheet name="List" r:id="worksheet"/></workbook>';
  expect(await linesOf('<row><c s="1"><v>45009</v></c></row>', { 'xl/workbook.xml': [book] })).toMatchObject([
    { cells: ['2027-03-25'] },
  ]);
});
