import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { formatDay } from '@finlit/shared/time/format';
import PDFDocument from 'pdfkit';
import type { Certificate } from './service';

const colors = {
  brand: '#5A0F2B',
  brandRule: '#7A2947',
  accent: '#8AD4FF',
  ink: '#1F1216',
  muted: '#66555B',
  rule: '#E7DDE0',
  paper: '#FFFFFF',
};
/** US Letter, landscape, in points. */
const page = { width: 792, height: 612 };
const cover = 168;
const left = cover + 56;
const width = page.width - left - 56;

type Document = PDFKit.PDFDocument;

/** The ledger's cover, with the rising bars of the logo. */
function drawCover(pdf: Document): void {
  pdf.rect(0, 0, cover, page.height).fill(colors.brand);
  for (const x of [18, 23]) pdf.rect(x, 0, 1, page.height).fill(colors.brandRule);
  pdf.save().translate(56, 60).scale(2.5);
  pdf.path('M2 15h8v8H2zM12 9h8v14h-8z').fill(colors.paper);
  pdf.path('M22 1h8v22h-8zM2 25.5h28v2H2zM2 29h28v2H2z').fill(colors.accent);
  pdf.restore();
}

interface Box {
  y: number;
  height: number;
  font: 'regular' | 'bold';
  size: number;
  color?: string;
  x?: number;
  width?: number;
  link?: string;
}

/** Shrinks the type until the words fit their box, as names and titles can be very long. */
function write(pdf: Document, text: string, box: Box): void {
  const options = { width: box.width ?? width, link: box.link };
  let size = box.size;
  pdf.font(box.font).fillColor(box.color ?? colors.ink);
  while (size > 6 && pdf.fontSize(size).heightOfString(text, options) > box.height) size--;
  pdf.text(text.normalize('NFC'), box.x ?? left, box.y, options);
}

function drawFacts(pdf: Document, facts: [label: string, value: string][]): void {
  pdf.rect(left, 426, width, 1.5).fill(colors.ink);
  const column = width / facts.length;
  for (const [index, [label, value]] of facts.entries()) {
    const place = { x: left + index * column, width: column - 16 };
    write(pdf, label, { ...place, y: 440, height: 16, font: 'regular', size: 11, color: colors.muted });
    write(pdf, value, { ...place, y: 457, height: 38, font: 'bold', size: 15 });
  }
  pdf.rect(left, 500, width, 0.75).fill(colors.rule);
}

export function drawCertificate(
  certificate: Certificate,
  organizationName: string,
  installDir: string,
): Promise<Buffer> {
  const { name, programTitle, schoolName, term, endDate, attended, counted, link } = certificate;
  const fontFile = (weight: string): string => join(installDir, 'content/fonts', `PublicSans_${weight}.ttf`);
  const pdf = new PDFDocument({
    size: [page.width, page.height],
    margin: 0,
    font: fontFile('400Regular'),
    lang: 'en-US',
    info: { Title: `Certificate of completion: ${name}`, Author: organizationName },
  });
  pdf.registerFont('regular', fontFile('400Regular')).registerFont('bold', fontFile('800ExtraBold'));

  drawCover(pdf);
  write(pdf, organizationName, { y: 62, height: 24, font: 'bold', size: 15, color: colors.brand });
  write(pdf, 'Certificate of completion', { y: 90, height: 48, font: 'bold', size: 34 });
  write(pdf, 'This certifies that', { y: 186, height: 22, font: 'regular', size: 15, color: colors.muted });
  write(pdf, name, { y: 210, height: 66, font: 'bold', size: 52, color: colors.brand });
  for (const y of [284, 290]) pdf.rect(left, y, 72, 2.5).fill(colors.brand);
  write(pdf, 'has completed', { y: 312, height: 22, font: 'regular', size: 15, color: colors.muted });
  write(pdf, programTitle, { y: 334, height: 36, font: 'bold', size: 26 });
  write(pdf, `at ${schoolName}`, { y: 372, height: 36, font: 'regular', size: 15, color: colors.muted });
  drawFacts(pdf, [
    ['Term', term],
    ['Completed', formatDay(endDate)],
    ['Sessions attended', `${attended} of ${counted}`],
  ]);
  if (link) {
    write(pdf, 'Check this certificate at', {
      y: 522,
      height: 16,
      font: 'regular',
      size: 11,
      color: colors.muted,
    });
    write(pdf, link.url, {
      y: 538,
      height: 16,
      font: 'regular',
      size: 11,
      color: colors.brand,
      link: link.url,
    });
  }
  pdf.end();
  return buffer(pdf);
}
