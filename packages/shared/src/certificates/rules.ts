import { wordsOfName } from '../people/names';

/** "Ana N." A name of one word stays as it is. */
export function shortName(name: string): string {
  const [first = '', ...others] = wordsOfName(name);
  const [initial] = others[others.length - 1] ?? '';
  return initial ? `${first} ${initial}.` : first;
}
