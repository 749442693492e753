import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

const weights = { regular: { file: '400Regular', wght: 400 }, bold: { file: '800ExtraBold', wght: 700 } };

/** For what Public Sans lacks, in the order tried. The first has Greek, Cyrillic and Devanagari, and SC has Japanese too. */
const scripts =
  'arabic hebrew armenian ethiopic bengali gujarati gurmukhi tamil telugu khmer myanmar thai sc kr';
const notoFamilies = ['noto-sans', ...scripts.split(' ').map((script) => `noto-sans-${script}`)];

const packages = createRequire(import.meta.url);

/** Each family comes in slices, and lists each slice's characters as "U+0400-045F,U+2116". */
const slices = notoFamilies.flatMap((family) => {
  const rangesBySlice: Record<string, string> = packages(`@fontsource-variable/${family}/unicode.json`);
  return Object.entries(rangesBySlice).map(([slice, ranges]) => ({
    file: `@fontsource-variable/${family}/files/${family}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    characters: new RegExp(
      `^[${ranges.replace(/U\+|,/g, ' ').replace(/\w+/g, '\\u{$&}').replaceAll(' ', '')}]`,
      'u',
    ),
  }));
});

const openFont = (file: string): Font => create(readFileSync(file)) as Font;

/** The fonts of one document. Only the slices that its words need are read. */
export class Typefaces {
  private readonly opened = new Map<string, Font>();

  constructor(private readonly installDir: string) {}

  main(weight: Weight): Font {
    return this.once(weight, () =>
      openFont(join(this.installDir, 'content/fonts', `PublicSans_${weights[weight].file}.ttf`)),
    );
  }

  /** The first that has all of a letter and its marks. */
  find(letter: string, weight: Weight): Font | undefined {
    const codePoints = [...letter.replace(/\p{Default_Ignorable_Code_Point}/gu, '')].map(
      (one) => one.codePointAt(0) ?? 0,
    );
    const hasIt = (font: Font): boolean =>
      codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint));
    if (hasIt(this.main(weight))) return this.main(weight);
    for (const { file } of slices.filter(({ characters }) => characters.test(letter))) {
      const font = this.once(weight + file, () =>
        openFont(packages.resolve(file)).getVariation({ wght: weights[weight].wght }),
      );
      if (hasIt(font)) return font;
    }
    return undefined;
  }

  private once(key: string, open: () => Font): Font {
    const font = this.opened.get(key) ?? open();
    this.opened.set(key, font);
    return font;
  }
}
