import { cpSync } from 'node:fs';
import { join } from 'node:path';

/** Copies what the page loads by address, and so Metro does not bundle: the typeface and the PDF reader. */
export function copyLibraryFiles(output: string): void {
  for (const subset of ['latin', 'latin-ext', 'vietnamese']) {
    const font = `public-sans-${subset}-wght-normal.woff2`;
    cpSync(`node_modules/@fontsource-variable/public-sans/files/${font}`, join(output, font));
  }
  for (const file of ['pdf.min.mjs', 'pdf.worker.min.mjs'])
    cpSync(`node_modules/pdfjs-dist/legacy/build/${file}`, join(output, 'pdfjs', file));
  for (const folder of ['standard_fonts', 'wasm'])
    cpSync(`node_modules/pdfjs-dist/${folder}`, join(output, 'pdfjs', folder), { recursive: true });
}
