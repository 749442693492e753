/** "Ana N." A name of one word stays as it is. */
export function shortName(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  const [initial] = others[others.length - 1] ?? '';
  return initial ? `${first} ${initial}.` : first;
}
