// A workbook is a zip archive of XML parts. Libraries that read one hold each part whole, which takes gigabytes for a wide list.
import { formatCount } from '@finlit/shared/text/counts';
import { decode, Parser } from 'saxen';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';
import { cellTooLong, saveOnlyTheList, tooLarge } from '../lines';

const mostUnpackedBytes = 500 * 1024 * 1024;
/** Sheets, pictures and the like. */
export const mostParts = 2000;
/** The longest cell fits, even with each character escaped. */
const longestStretch = 1024 * 1024;
const deepest = 100;

export interface Listener {
  /** Names come without their namespace's prefix. Attributes are as written, and worked out only if asked for. */
  open?(name: string, attributes: () => Record<string, string>): void;
  close?(name: string): void;
  text?(text: string): void;
  /** Asked now and then, to stop early. */
  hasEnough?(): boolean;
}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

export class Archive {
  private constructor(
    private readonly zip: ZipFile,
    private readonly parts: Map<string, Entry>,
  ) {}

  static async open(bytes: Buffer): Promise<Archive> {
    const zip = await fromBufferPromise(bytes);
    if (zip.entryCount > mostParts)
      throw tooLarge(
        `This workbook has more than ${formatCount(mostParts)} sheets and pictures. ${saveOnlyTheList}`,
      );
    const parts = new Map<string, Entry>();
    let size = 0;
    for await (const entry of zip.eachEntry()) {
      if (!/\.(xml|rels)$/i.test(entry.fileName)) continue;
      parts.set(entry.fileName.toLowerCase(), entry);
      // yauzl stops a part that outgrows the size that it states.
      size += entry.uncompressedSize;
    }
    if (size > mostUnpackedBytes)
      throw tooLarge(
        `This file unpacks to more than ${mostUnpackedBytes / 1024 / 1024} MB. ${saveOnlyTheList}`,
      );
    return new Archive(zip, parts);
  }

  has(path: string): boolean {
    return this.parts.has(path.toLowerCase());
  }

  async read(path: string, listener: Listener): Promise<void> {
    const entry = this.parts.get(path.toLowerCase());
    if (!entry) throw new Error('A part is missing');
    let [depth, sinceTag] = [0, 0];
    const parser = new Parser();
    parser.on('openTag', (name, attributes) => {
      sinceTag = 0;
      if (++depth > deepest) throw new Error('The XML is nested too deep');
      listener.open?.(withoutPrefix(name), attributes);
    });
    parser.on('closeTag', (name) => {
      depth--;
      listener.close?.(withoutPrefix(name));
    });
    parser.on('text', (text) => listener.text?.(decode(text)));
    parser.on('cdata', (text) => listener.text?.(text));

    const stream = await this.zip.openReadStreamPromise(entry);
    const decoder = new TextDecoder();
    for await (const bytes of stream as AsyncIterable<Buffer>) {
      parser.write(decoder.decode(bytes, { stream: true }));
      sinceTag += bytes.length;
      if (sinceTag > longestStretch) throw cellTooLong();
      if (listener.hasEnough?.()) return;
    }
    parser.end();
  }
}
