import type { Invitation } from '@finlit/shared/programs/contract';
import { encode } from 'uqr';
import { formatDates } from '../wording';

/** Paper has no dark theme. */
export const paperColors = { ground: '#FFFFFF', ink: '#1F1216', muted: '#66555B', primary: '#701434' };

/** A QR code as one SVG path, a unit to a square, with the blank margin that scanners need. */
export function drawQrCode(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { size, path: squares.join('') };
}

const asText = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** One sheet, on Letter or A4. It has no filled ground, which school printers would leave out. */
export function posterHtml(program: Invitation, link: string, organizationName: string): string {
  const { size, path } = drawQrCode(link);
  const { ink, muted, primary } = paperColors;
  const isWordy = program.title.length + program.schoolName.length > 70;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${asText(program.title)}</title><style>
    @page { margin: 16mm }
    body { margin: 0; color: ${ink}; font: 15pt/1.3 "Public Sans", system-ui, sans-serif; overflow-wrap: anywhere }
    header { padding-bottom: 3mm; border-bottom: 1mm solid ${ink}; font-weight: 600 }
    h1 { margin: 10mm 0 6mm; color: ${primary}; font-size: 50pt; line-height: 1; letter-spacing: -1.5pt; font-weight: 800 }
    h2 { margin: 6mm 0 2mm; font-size: ${isWordy ? 16 : 28}pt; line-height: 1.1; font-weight: 800 }
    hr { width: 28mm; margin: 0; border: 0; border-top: 3mm double ${primary} }
    p { margin: 0 }
    figure { margin: 6mm 0 0; text-align: center; break-inside: avoid }
    svg { width: ${isWordy ? 80 : 105}mm }
    strong { display: block; font-size: 20pt; font-weight: 800 }
    small { color: ${muted}; font-size: 11pt }
  </style></head><body>
    <header>${asText(organizationName)}</header>
    <h1>Finance has<br>a seat for you.</h1><hr>
    <h2>${asText(program.title)}</h2>
    <p>${asText(program.schoolName)}</p>
    <p>${asText(program.term)} · ${formatDates(program)}</p>
    <figure>
      <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges" role="img" aria-label="QR code"><path d="${path}"/></svg>
      <figcaption><strong>Scan to register</strong><small>${asText(link)}</small></figcaption>
    </figure>
  </body></html>`;
}
