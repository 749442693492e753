// Finding and changing a record inside a list's answer. Ids are unique across all records, so it is found at
// any depth: a lesson in its module, or a resource on its session.

export type Listed = { id: string } & Record<string, unknown>;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export function recordsIn(answer: unknown, found = new Map<string, Listed>()): Map<string, Listed> {
  if (!isObject(answer)) return found;
  if (typeof answer.id === 'string') found.set(answer.id, answer as Listed);
  for (const part of Object.values(answer)) recordsIn(part, found);
  return found;
}

/** The same shape as `older`, with whichever of its fields `newer` also has. */
export function updated(older: Listed, newer: Listed): Listed {
  return { ...older, ...Object.fromEntries(Object.entries(newer).filter(([name]) => name in older)) };
}

/** With null for `newer`, the record is taken out. */
export function withRecord(answer: unknown, id: string, newer: Listed | null): unknown {
  const isIt = (value: unknown): value is Listed => isObject(value) && value.id === id;
  if (newer && isIt(answer)) return updated(answer, newer);
  if (Array.isArray(answer))
    return answer.filter((item) => newer || !isIt(item)).map((item) => withRecord(item, id, newer));
  if (!isObject(answer)) return answer;
  return Object.fromEntries(
    Object.entries(answer).map(([name, part]) => [name, withRecord(part, id, newer)]),
  );
}
