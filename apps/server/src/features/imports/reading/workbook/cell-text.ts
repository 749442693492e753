import { cellTooLong, longestCell, toText } from '../lines';

/** A character that XML cannot hold is written as `_x000D_`. */
const escapedLength = 7;

/** Gathers a cell's value, or the runs of its text. Its formula, and a Japanese text's reading aid, are left out. */
export class CellText {
  private text = '';
  private isInValue = false;
  private isInReadingAid = false;

  open(name: string): void {
    if (name === 'rPh') this.isInReadingAid = true;
    this.isInValue = (name === 'v' || name === 't') && !this.isInReadingAid;
  }

  add(text: string): void {
    if (this.isInValue) this.text += text;
    if (this.text.length > escapedLength * longestCell) throw cellTooLong();
  }

  close(name: string): void {
    if (name === 'rPh') this.isInReadingAid = false;
    this.isInValue = false;
  }

  take(row?: number): string {
    const { text } = this;
    this.text = '';
    const toCharacter = (_: string, code: string): string => String.fromCharCode(Number.parseInt(code, 16));
    return toText(text.includes('_x') ? text.replace(/_x([\dA-Fa-f]{4})_/g, toCharacter) : text, row);
  }
}
