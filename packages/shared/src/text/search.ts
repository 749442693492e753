// The one definition of text matching: a text matches if every typed word starts one of its words.

/** Letters that have no accent to strip, as people type them on a US keyboard. */
const plainLetters: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

const abbreviations = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['junior', 'jr'],
  ['senior', 'sr'],
]);

const apostrophes = /['‘’ʼʻ`´]/g;

function fold(text: string): string {
  return text
    .replace(apostrophes, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => plainLetters[letter] ?? letter);
}

function splitAtPunctuation(text: string): string[] {
  return (
    text
      .replace(/'/g, '')
      // "P.S. 123" is "PS 123".
      .replace(
        /(^|[^a-z])([a-z](?:\.[a-z]\b)+)/g,
        (_, before: string, initials: string) => before + initials.replace(/\./g, ''),
      )
      .replace(/&/g, ' and ')
      // Chinese and Japanese are written without spaces, so each character is a word. So are the signs of money.
      .replace(/[\u3040-\u30ff\u3400-\u9fff%$]/g, ' $& ')
      // "C++" and "C#" are not "C".
      .match(/[\p{L}\p{N}\p{M}\p{So}%$]+(?:[+#]+(?![\p{L}\p{N}]))?/gu) ?? []
  );
}

/** In lower case, without accents or punctuation. An email address, or its "@domain", stays whole. */
export function toWords(text: string): string[] {
  return fold(text)
    .split(/\s+/)
    .flatMap((chunk) =>
      /@./.test(chunk) ? chunk.replace(/^[<("]+|[>)",;]+$/g, '') : splitAtPunctuation(chunk),
    );
}

/** Other words by which people look for the same thing. */
function aliasesOf(text: string, words: string[]): string[] {
  const afterApostrophes =
    fold(text)
      .match(/'\p{L}{3,}/gu)
      ?.map((word) => word.slice(1)) ?? [];
  const others = words.flatMap((word) => {
    const at = word.lastIndexOf('@');
    if (at > 0) return [...splitAtPunctuation(word.slice(0, at)), word.slice(at)];
    return [...abbreviations].filter((pair) => pair.includes(word)).flat();
  });
  return [...new Set([...afterApostrophes, ...others])].filter((alias) => !words.includes(alias));
}

/** What is searched: the text's own words, in order so that it sorts as people expect, and then their aliases. */
export function toSearchText(...parts: (string | null | undefined)[]): string {
  const text = parts.join(' ');
  const words = toWords(text);
  return [...words, ...aliasesOf(text, words)].join(' ');
}

const mostTypedWords = 8;

/** Each word costs a test, so only the first few count. Punctuation alone is kept, and so matches nothing. */
export function searchWords(search: string | undefined = ''): string[] {
  const words = toWords(search).slice(0, mostTypedWords);
  return words.length > 0 || search.trim() === '' ? words : [search.trim()];
}

export function matchesText(text: string, search: string): boolean {
  const searched = ` ${toSearchText(text)}`;
  return searchWords(search).every((word) => searched.includes(` ${word}`));
}

/** Equal for two spellings of one name, such as "St. Mary’s" and "saint marys". */
export function toNameKey(name: string): string {
  return (
    toWords(name)
      .map((word) => abbreviations.get(word) ?? word)
      .join(' ') || name.trim()
  );
}
