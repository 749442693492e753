// A concern and a person each yield a set of keys, and it is about her if they share one. Where in doubt it is,
// since a concern that is kept from one staff member too many is the smaller harm.

import { toWords } from '@finlit/shared/text/search';
import { hashToken } from '../db/tokens';
import { determiners, everydayNames, neverNames, titles, verbs } from './everyday-words';
import { nicknamesOf } from './nicknames';

/** Alike for spellings of one sound, such as Katherine and Cathryn. */
function soundOf(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(?<=.)h|(?<=..[^aeiouy])e$/g, '')
    .replace(/(?<=..)er(?=[aeiouy])/g, 'r')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

/** Two words that are one slip of the finger apart share one of these. */
function slipsOf(word: string): string[] {
  if (word.length < 3) return [];
  const shorter = word.length > 3 ? [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)) : [];
  return [word, ...shorter].map((slip) => `slip ${slip}`);
}

const startsOf = (word: string): string[] => [...word].map((_, at) => word.slice(0, at + 1)).slice(2);
const pairOf = (first: string, second: string): string => `pair ${soundOf(first)} ${soundOf(second)}`;
const endsOf = (words: string[]): string[] =>
  words.length > 1 ? [pairOf(words[0] ?? '', words.at(-1) ?? '')] : [];

function pairsOf(words: string[]): string[] {
  return words.slice(1).flatMap((word, at) => {
    const before = words[at] ?? '';
    return neverNames.has(before) || neverNames.has(word) ? [] : pairOf(before, word);
  });
}

/** An initial is no name, but one Chinese character is. */
function partsOfName(name: string): string[] {
  return toWords(name.replace(/['’]s\b/gi, '')).filter((word) => !titles.has(word) && !/^[a-z]$/.test(word));
}

/** Hashed, so that keys are short, and are no second copy of people's words. */
const toStored = (keys: string[]): string[] => [...new Set(keys)].map((key) => hashToken(key).slice(0, 16));

export function mentionsOf({ email, names }: { email: string; names: string[] }): string[] {
  const keys = names
    .map(partsOfName)
    .flatMap((words) => [
      `whole ${words.join('')}`,
      `word ${words.join('')}`,
      ...pairsOf(words),
      ...endsOf(words),
      ...endsOf(words.toReversed()),
      ...words.flatMap((word) => [
        `word ${word}`,
        `sound ${soundOf(word)}`,
        `long for ${word}`,
        `initial ${word[0]}`,
        ...nicknamesOf(word).map((nickname) => `word ${nickname}`),
        ...slipsOf(word),
        ...startsOf(word).map((start) => `short for ${start}`),
      ]),
    ]);
  return toStored([`word ${email}`, ...keys]);
}

/** For a word that is surely meant as a name, however it was spelled. "Sam" and "Samantha" find each other. */
function keysOfAnySpelling(word: string): string[] {
  return [
    `word ${word}`,
    `sound ${soundOf(word)}`,
    `short for ${word}`,
    ...slipsOf(word),
    ...startsOf(word).map((start) => `long for ${start}`),
  ];
}

interface Token {
  word: string;
  isCapitalized: boolean;
  isPossessive: boolean;
}

function toTokens(sentence: string): Token[] {
  return sentence.split(/\s+/).flatMap((chunk) =>
    toWords(chunk.replace(/['’]s\b/i, '')).map((word) => ({
      word,
      isCapitalized: /^\P{L}*\p{Lu}\p{Ll}/u.test(chunk),
      isPossessive: /['’]s\b/i.test(chunk),
    })),
  );
}

/** "Ms. C" may be anyone with that initial, but "I miss a class" is nobody. */
function keysAfterTitle(title: string, word: string): string[] {
  if (word.length > 1) return keysOfAnySpelling(word);
  return neverNames.has(word) && title.length > 3 ? [] : [`initial ${word}`];
}

function keysOfToken({ word, isCapitalized, isPossessive }: Token, at: number, sentence: Token[]): string[] {
  const [before = '', after = ''] = [sentence[at - 1]?.word, sentence[at + 1]?.word];
  if (titles.has(before)) return keysAfterTitle(before, word);
  if (neverNames.has(word) || titles.has(word) || word.length < 2) return [];
  const acts = (verbs.has(after) || /..[^e]ed$|^used$/.test(after)) && !determiners.has(before);
  const isMonth =
    /^(in|last|next|since|until|of)$/.test(before) && /^(march|april|may|june|august)$/.test(word);
  // "Will you" and "Hope this helps" begin sentences. "Will and I" names someone.
  const standsOut = isCapitalized && !isMonth && (at > 0 || /^(and|from|at|in|who|)$/.test(after));
  if (standsOut || (acts && isCapitalized))
    return [`word ${word}`, `sound ${soundOf(word)}`, `short for ${word}`];
  if (acts || isPossessive) return [`word ${word}`, `sound ${soundOf(word)}`];
  return everydayNames.has(word) ? [] : [`word ${word}`, `word ${word.replace(/(?<=....)s$/, '')}`];
}

/** In a report about Sarah Kim, a plain "Sarah" is she. `subject` is the words of that name. */
function keysOfSentence(sentence: Token[], subject: string[]): string[] {
  const words = sentence.map(({ word }) => word);
  const isSubject = (at: number): boolean => {
    const before = words[at - 1] ?? '';
    return subject.includes(words[at] ?? '') && !titles.has(before) && before !== 'other';
  };
  return [
    ...sentence.flatMap((token, at) => (isSubject(at) ? [] : keysOfToken(token, at, sentence))),
    ...pairsOf(words),
  ];
}

function keysOfDescription(description: string, subject: string[] = []): string[] {
  const sentences = description
    .replace(/\b(mrs?|ms|mx|dr|prof|\p{L})\./giu, '$1 ')
    .split(/[.!?]+(?:\s|$)|\n/);
  return sentences.flatMap((sentence) => keysOfSentence(toTokens(sentence), subject));
}

function keysOfTypedName(name: string): string[] {
  return [
    ...partsOfName(name).flatMap((word) => (neverNames.has(word) ? `word ${word}` : keysOfAnySpelling(word))),
    ...keysOfDescription(name),
  ];
}

export interface Naming {
  aboutName: string | null;
  aboutEmail: string | null;
  description: string;
}

/** `isWholeName` says that `aboutName` is exactly some person's, so that others who share a part of it are not meant. */
export function mentionsIn({ aboutName, aboutEmail, description }: Naming, isWholeName: boolean): string[] {
  const words = partsOfName(aboutName ?? '');
  return toStored([
    ...(aboutEmail ? [`word ${aboutEmail}`] : []),
    ...(words.length > 0 ? [`whole ${words.join('')}`] : []),
    ...(isWholeName ? endsOf(words) : keysOfTypedName(aboutName ?? '')),
    ...keysOfDescription(description, isWholeName ? words : []),
  ]);
}
