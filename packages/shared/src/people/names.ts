// The one place that takes a person's name apart.

const titles = /^(dr|mr|mrs|ms|miss|mx|prof)\.?$/i;
// "Ma" and "Do" are common names too, so those two degrees count only with their periods.
const suffixes =
  /^(jr|sr|ii|iii|iv|esq|ph\.?d|ed\.?d|m\.?d|j\.?d|m\.?b\.?a|m\.?ed|m\.a|d\.o|cpa|cfa|cfp|caia|frm)\.?®?$/i;

/** "Nguyen, Thuy" becomes "Thuy Nguyen". In "Ana Díaz, CFA" the comma turns nothing round. */
export function inSpokenOrder(name: string): string {
  const parts = name.split(',').map((part) => part.trim());
  const [family, given, ...others] = parts.filter((part) => part && !suffixes.test(part));
  if (!given || others.length > 0) return name;
  return [`${given} ${family}`, ...parts.filter((part) => suffixes.test(part))].join(', ');
}

/** The words of the name itself, as they are spoken, without "Dr." or "Jr.". */
export function wordsOfName(name: string): string[] {
  const words = inSpokenOrder(name)
    .split(/[\s,]+/)
    .filter(Boolean);
  const own = words.filter((word, index) => !(index === 0 ? titles : suffixes).test(word));
  return own.length > 0 ? own : words;
}

export function firstNameOf(name: string): string {
  return wordsOfName(name)[0] ?? name;
}
