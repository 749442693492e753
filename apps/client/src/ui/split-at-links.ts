import { siteOf } from '@finlit/shared/resources/links';

interface Part {
  /** Where it begins in the whole text. */
  at: number;
  text: string;
  isLink: boolean;
}

/** A full stop or a bracket after an address belongs to the sentence, unless the address opened that bracket. */
function withoutPunctuation(word: string): string {
  let end = word.length;
  const closesOwnBracket = (): boolean =>
    word[end - 1] === ')' && word.lastIndexOf('(', end - 2) > word.lastIndexOf(')', end - 2);
  while (/[.,;:!?'’…*)\]]/.test(word.charAt(end - 1)) && !closesOwnBracket()) end--;
  return word.slice(0, end);
}

/** The parts join up to the same text, and a link is always a whole http(s) address. */
export function splitAtLinks(text: string): Part[] {
  const parts: Part[] = [];
  let at = 0;
  for (const { 0: word, index } of text.matchAll(/\bhttps?:\/\/[^\s<>"“”—]+/gi)) {
    const address = withoutPunctuation(word);
    if (!siteOf(address)) continue;
    parts.push(
      { at, text: text.slice(at, index), isLink: false },
      { at: index, text: address, isLink: true },
    );
    at = index + address.length;
  }
  return [...parts, { at, text: text.slice(at), isLink: false }];
}
